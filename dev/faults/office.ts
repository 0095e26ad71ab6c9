import type { Schemas } from '@yieldband/mobile/services/api/client';
import type { AxiosInstance } from 'axios';

import type { FaultServer } from './server';

export interface FarmLogins {
  companyCode: string;
  email: string;
  usernames: string[];
  password: string;
}

export interface OfficeWrite {
  method: 'post' | 'patch';
  url: string;
  data: object;
}

/** The first two cover WORK_DATES and can be closed. The last takes the late changes. */
const PAY_PERIOD_DATES = [
  { dateFrom: '2027-01-08', dateTo: '2027-01-09' },
  { dateFrom: '2027-01-10', dateTo: '2027-01-10' },
  { dateFrom: '2027-01-11', dateTo: '2027-01-11' },
];

/** The administrator of one new farm, on a connection without faults. */
export class Office {
  private closedPeriodCount = 0;

  private constructor(
    readonly logins: FarmLogins,
    readonly http: AxiosInstance,
    private readonly periodIds: string[],
  ) {}

  static async createFarm(server: FaultServer): Promise<Office> {
    const http = server.createHttp();
    const { data: logins } = await http.post<FarmLogins>('/faults/farms');
    const { headers } = await http.post('/admin/login', logins);
    const phoneLogin = { ...logins, username: logins.usernames[0], deviceId: 'office' };
    const { data } = await http.post<Schemas['SupervisorToken']>('/auth/login', phoneLogin);
    http.defaults.headers.common = {
      Cookie: headers['set-cookie']?.[0]?.split(';')[0],
      Authorization: `Bearer ${data.token}`,
    };
    const periodIds: string[] = [];
    for (const dates of PAY_PERIOD_DATES) {
      periodIds.push((await http.post('/admin/pay-periods', dates)).data.id);
    }
    return new Office(logins, http, periodIds);
  }

  /** A full download, which no incremental one can have affected. */
  async getMasterData(): Promise<Schemas['MasterData']> {
    return (await this.http.get('/sync/master')).data;
  }

  async getReportTotals(): Promise<Schemas['YieldReport']['totals']> {
    return (await this.http.get('/admin/reports/yield')).data.totals;
  }

  /** Returns the totals of every pay period, closed or open. */
  async listPayTotals(): Promise<Schemas['PayTotal'][]> {
    const summaries = await Promise.all(
      this.periodIds.map((id) =>
        this.http.get<Schemas['PaySummary']>(`/admin/pay-periods/${id}/summary`),
      ),
    );
    return summaries.flatMap(({ data }) => data.totals);
  }

  /** Returns the write that closes the next pay period, or null when only the last is open. */
  planClosing(): OfficeWrite | null {
    if (this.closedPeriodCount === this.periodIds.length - 1) return null;
    const id = this.periodIds[this.closedPeriodCount++];
    return { method: 'post', url: `/admin/pay-periods/${id}/close`, data: {} };
  }

  /** Calls `operation` while `write` has run its statements and not yet committed. */
  async overlapWrite<Result>(
    write: OfficeWrite,
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const [, result] = await Promise.all([
      this.http.request({ ...write, headers: { 'X-Pause-Before-Commit': 'true' } }),
      this.http.post('/faults/wait-for-pause').then(operation),
    ]);
    return result;
  }
}
