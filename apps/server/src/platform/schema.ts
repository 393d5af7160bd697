import type { Kysely } from 'kysely';
import type { AccountsTables } from '../accounts/tables.ts';
import type { AppleTables } from '../apple/tables.ts';
import type { CommunityTables } from '../community/tables.ts';
import type { GoalsTables } from '../goals/tables.ts';
import type { ImportsTables } from '../imports/tables.ts';
import type { ProvidersTables } from '../providers/tables.ts';
import type { RidesTables } from '../rides/tables.ts';
import type { SegmentsTables } from '../segments/tables.ts';
import type { SharingTables } from '../sharing/tables.ts';
import type { ThresholdsTables } from '../thresholds/tables.ts';
import type { WeatherTables } from '../weather/tables.ts';

export type Database = AccountsTables &
  ProvidersTables &
  RidesTables &
  ThresholdsTables &
  ImportsTables &
  WeatherTables &
  SegmentsTables &
  GoalsTables &
  CommunityTables &
  SharingTables &
  AppleTables;

/** The database, or a transaction on it. */
export type Db = Kysely<Database>;
