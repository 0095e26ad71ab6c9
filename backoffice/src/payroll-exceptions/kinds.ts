import type { IconType } from 'react-icons';
import {
  IoAlarmOutline,
  IoCloudOfflineOutline,
  IoCopyOutline,
  IoGitCompareOutline,
  IoGitMergeOutline,
  IoHourglassOutline,
  IoLogOutOutline,
  IoPhonePortraitOutline,
  IoPricetagsOutline,
  IoRestaurantOutline,
  IoScaleOutline,
  IoTimeOutline,
  IoWatchOutline,
} from 'react-icons/io5';

import type { Schemas } from '../api/client';
import type { DateRange } from '../common/date-range';
import { buildPath } from '../common/useUrlParameters';
import type { EntryFilters } from '../reports/filters';

export type PayrollException = Schemas['PayrollException'];
export type ExceptionKind = PayrollException['kind'];

export const ICON_BY_KIND: Record<ExceptionKind, IconType> = {
  handEnteredDuplicate: IoCopyOutline,
  changedAfterCorrection: IoGitCompareOutline,
  unsyncedDevice: IoCloudOfflineOutline,
  noRate: IoPricetagsOutline,
  missingClockOut: IoLogOutOutline,
  longBreak: IoRestaurantOutline,
  longShift: IoHourglassOutline,
  mergedHours: IoGitMergeOutline,
  yieldWithoutHours: IoTimeOutline,
  twoDevices: IoPhonePortraitOutline,
  movedTag: IoWatchOutline,
  editedWeight: IoScaleOutline,
  wrongClock: IoAlarmOutline,
};

/** Where an exception is fixed: on another page, in an entry's drawer, or below its own row. */
export type Fix =
  | { type: 'page'; path: string }
  | { type: 'entry' }
  | { type: 'entries'; filters: EntryFilters }
  | { type: 'rates'; filters: DateRange & EntryFilters };

export function getFix(exception: PayrollException, dates: DateRange): Fix {
  const { kind, date, workerId, taskId, deviceId } = exception;
  const workerDay = { dateFrom: date, dateTo: date, workerId };
  switch (kind) {
    case 'handEnteredDuplicate':
      return { type: 'entries', filters: { ...workerDay, taskId } };
    case 'twoDevices':
      return { type: 'entries', filters: workerDay };
    case 'wrongClock':
      return { type: 'entries', filters: { ...dates, deviceId } };
    case 'noRate':
      // The work may be of an earlier, closed period.
      return { type: 'rates', filters: { ...dates, dateFrom: date ?? dates.dateFrom, taskId } };
    case 'unsyncedDevice':
      return { type: 'page', path: buildPath('/phones', { search: deviceId }) };
    case 'missingClockOut':
    case 'longBreak':
    case 'longShift':
    case 'mergedHours':
    case 'yieldWithoutHours':
      return { type: 'page', path: `/hours/${workerId}/${date}` };
    case 'changedAfterCorrection':
    case 'movedTag':
    case 'editedWeight':
      return { type: 'entry' };
  }
}
