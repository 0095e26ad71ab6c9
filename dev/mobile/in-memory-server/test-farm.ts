import type { Credentials } from '@yieldband/mobile/services/auth/sign-in';

import { TEST_PASSWORD } from './office';
import { InMemoryServer } from './server';
import type { MasterRow } from './state';

export interface TestFarm {
  server: InMemoryServer;
  credentials: Credentials;
  /** Elena Soto, who may link tags. */
  supervisor: MasterRow<'supervisors'>;
  /** Block 4. */
  field: MasterRow<'fields'>;
  /** Harvest 2027. */
  costCenter: MasterRow<'costCenters'>;
  /** Valle Verde. */
  contractor: MasterRow<'contractors'>;
  /** Cherry picking, in whole boxes. */
  boxTask: MasterRow<'tasks'>;
  /** Blueberry picking, in kilograms with 2 decimals. */
  weightTask: MasterRow<'tasks'>;
  /** 1.00 a box. */
  boxRate: MasterRow<'rates'>;
  /** 0.85 a kilogram. */
  weightRate: MasterRow<'rates'>;
  /** Rosa and Mateo are the company's own workers. All three have a wristband and a card. */
  rosa: MasterRow<'workers'>;
  mateo: MasterRow<'workers'>;
  /** Works for `contractor`. */
  ines: MasterRow<'workers'>;
}

/** A server with the smallest farm that can record. Add to it through `server.office`. */
export function createTestFarm(): TestFarm {
  const server = new InMemoryServer();
  const { office, state } = server;
  const credentials = {
    companyCode: state.company.code,
    username: 'elena.soto',
    password: TEST_PASSWORD,
  };
  const contractor = office.addContractor();
  const kilogram = office.addUnit({ name: 'kg', isWeight: true, massUnit: 'kg', decimals: 2 });
  const boxTask = office.addTask({ unitId: office.addUnit().id });
  const weightTask = office.addTask({ name: 'Blueberry picking', unitId: kilogram.id });
  const addWorker = (fullName: string, number: number, contractorId: string | null = null) =>
    office.addWorker({
      fullName,
      contractorId,
      nationalId: `12.345.67${number}-9`,
      employeeCode: `E00${number}`,
      cardCode: `K7M${number}`,
      nfcUid: `04A9DBA285328${number}`,
      qrCode: `card-${number}`,
    });
  return {
    server,
    credentials,
    supervisor: office.addSupervisor(credentials.username),
    field: office.addField(),
    costCenter: office.addCostCenter(),
    contractor,
    boxTask,
    weightTask,
    boxRate: office.addRate({ taskId: boxTask.id, pricePerUnit: '1.0000' }),
    weightRate: office.addRate({ taskId: weightTask.id, pricePerUnit: '0.8500' }),
    rosa: addWorker('Rosa Quispe', 1),
    mateo: addWorker('Mateo Rojas', 2),
    ines: addWorker('Inés Mamani', 3, contractor.id),
  };
}
