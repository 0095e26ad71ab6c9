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

/** The administrator of one new farm, on a connection without faults. */
export class Office {
  private constructor(
    readonly logins: FarmLogins,
    readonly http: AxiosInstance,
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
    return new Office(logins, http);
  }

  /** A full download, which no incremental one can have affected. */
  async getMasterData(): Promise<Schemas['MasterData']> {
    return (await this.http.get('/sync/master')).data;
  }

  async getReportTotals(): Promise<Schemas['YieldReport']['totals']> {
    return (await this.http.get('/admin/reports/yield')).data.totals;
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
