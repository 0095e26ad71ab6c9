import {
  beginMasterWrite,
  findRow,
  type MasterRow,
  type MasterTableName,
  type ServerState,
} from './state';

export const TEST_PASSWORD = 'harvest-2027';

type Values<Name extends MasterTableName> = Partial<MasterRow<Name>>;
type OwnValues<Name extends MasterTableName> = Omit<
  MasterRow<Name>,
  'id' | 'companyId' | 'active' | 'updatedAt'
>;

/** What an administrator does in the back office. Omitted values get defaults. */
export class Office {
  constructor(private readonly state: ServerState) {}

  addField(values: Values<'fields'> = {}): MasterRow<'fields'> {
    return this.add('fields', { name: 'Block 4', code: 'B4', ...values });
  }

  addCostCenter(values: Values<'costCenters'> = {}): MasterRow<'costCenters'> {
    return this.add('costCenters', { name: 'Harvest 2027', code: 'H27', ...values });
  }

  addContractor(values: Values<'contractors'> = {}): MasterRow<'contractors'> {
    return this.add('contractors', { name: 'Valle Verde', taxId: null, ...values });
  }

  addUnit(values: Values<'units'> = {}): MasterRow<'units'> {
    return this.add('units', {
      name: 'box',
      isWeight: false,
      massUnit: null,
      decimals: 0,
      ...values,
    });
  }

  addTask(values: Values<'tasks'> & { unitId: string }): MasterRow<'tasks'> {
    return this.add('tasks', {
      name: 'Cherry picking',
      captureMode: 'quantity',
      fixedQuantity: null,
      containerTare: null,
      minimumQuantity: null,
      maximumQuantity: null,
      duplicateWindowSeconds: 30,
      ...values,
    });
  }

  addRate(values: Values<'rates'> & { taskId: string; pricePerUnit: string }): MasterRow<'rates'> {
    return this.add('rates', {
      contractorId: null,
      fieldId: null,
      currency: this.state.company.currency,
      validFrom: '2000-01-01',
      validTo: null,
      ...values,
    });
  }

  addWorker(values: Values<'workers'> & { fullName: string }): MasterRow<'workers'> {
    return this.add('workers', {
      nationalId: null,
      employeeCode: null,
      contractorId: null,
      nfcUid: null,
      qrCode: null,
      cardCode: null,
      provisional: false,
      mergedIntoId: null,
      ...values,
    });
  }

  /** The supervisor signs in with `username` and `TEST_PASSWORD`. */
  addSupervisor(username: string, values: Values<'supervisors'> = {}): MasterRow<'supervisors'> {
    const supervisor = this.add('supervisors', {
      name: 'Elena Soto',
      canLinkTags: true,
      ...values,
    });
    this.state.logins.push({ username, password: TEST_PASSWORD, supervisorId: supervisor.id });
    return supervisor;
  }

  update<Name extends MasterTableName>(name: Name, id: string, changes: Values<Name>): void {
    const row = findRow(this.state, name, id);
    if (!row) throw new Error(`${name} has no row with id ${id}`);
    Object.assign(row, changes, { updatedAt: beginMasterWrite(this.state) });
  }

  enableCrewClock(): void {
    this.state.company.usesCrewClock = true;
    beginMasterWrite(this.state);
  }

  /** The target takes over the worker's work and wristband. */
  mergeWorker(workerId: string, targetId: string): void {
    const nfcUid = findRow(this.state, 'workers', workerId)?.nfcUid;
    this.update('workers', workerId, { mergedIntoId: targetId, active: false, nfcUid: null });
    if (nfcUid) this.update('workers', targetId, { nfcUid });
    for (const record of Object.values({ ...this.state.entries, ...this.state.clockEvents })) {
      if (record.workerId === workerId) record.workerId = targetId;
    }
  }

  private add<Name extends MasterTableName>(name: Name, values: OwnValues<Name>): MasterRow<Name> {
    const row = {
      id: crypto.randomUUID(),
      companyId: this.state.company.id,
      active: true,
      updatedAt: beginMasterWrite(this.state),
      ...values,
    } as MasterRow<Name>;
    this.state.master[name].push(row);
    return row;
  }
}
