export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}

export type FieldErrorCode =
  | 'required'
  | 'invalid'
  | 'too_short'
  | 'too_long'
  | 'out_of_range'
  | 'taken'
  | 'not_found'
  | 'in_future'
  | 'duplicate'
  | 'incorrect';
export interface FieldError {
  code: FieldErrorCode;
  message: string;
  min?: number;
  max?: number;
}
export type ErrorCode =
  | 'unauthenticated'
  | 'invalid_credentials'
  | 'invalid_code'
  | 'owner_only'
  | 'not_found'
  | 'method_not_allowed'
  | 'too_large'
  | 'invalid'
  | 'throttled'
  | 'unavailable'
  | 'internal'
  | 'email_taken'
  | 'invite_pending'
  | 'invite_expired'
  | 'invite_revoked'
  | 'already_member'
  | 'owner_has_members'
  | 'label_taken'
  | 'name_taken'
  | 'hardware_id_taken'
  | 'customer_has_traps'
  | 'already_confirmed'
  | 'already_voided';
export interface ErrorBody {
  code: ErrorCode;
  message: string;
  fieldErrors?: Record<string, FieldError>;
  confirmedByName?: string;
  conflictingTrapId?: string;
}

export type Role = 'owner' | 'technician';
export interface User {
  id: string;
  companyId: string;
  role: Role;
  name: string;
  email: string;
  emailAlerts: boolean;
  alertEmail: string;
  pushEnabled: boolean;
  pushTokens: string[];
  hasPassword: boolean;
}
export interface Member {
  id: string;
  role: Role;
  name: string;
  email: string;
  emailAlerts: boolean;
  alertEmail: string;
}
export interface Company {
  id: string;
  name: string;
  signalTimeoutMin: number;
  createdAt: string;
  pushRelayConfigured: boolean;
}
export interface Session {
  token: string;
  user: User;
  company: Company;
}
export interface SignupRequest {
  name: string;
  email?: string;
  password?: string;
  signupToken?: string;
  companyName?: string;
  inviteId?: string;
}
export interface LoginRequest {
  email: string;
  password: string;
}
export type InviteStatus = 'pending' | 'accepted' | 'revoked' | 'expired';
export interface InviteOffer {
  id: string;
  companyName: string;
  invitedByName: string;
  status: InviteStatus;
}
export interface CodeSession {
  token: string;
  user: User;
  company: Company;
  passwordReset: boolean;
}
export interface SignupGrant {
  signupToken: string;
  invites: InviteOffer[];
}
export type CodeVerification = CodeSession | SignupGrant;
export interface UpdateUserRequest {
  timeZone?: string;
  name?: string;
  emailAlerts?: boolean;
  alertEmail?: string;
  pushEnabled?: boolean;
}
export interface SetPasswordRequest {
  currentPassword?: string;
  newPassword: string;
}
export interface PushTokenRequest {
  token: string;
  platform: 'ios' | 'android';
}
export interface TestAlertResult {
  emailQueued: boolean;
  pushQueued: boolean;
}
export interface UpdateCompanyRequest {
  name?: string;
  signalTimeoutMin?: number;
}
export interface UpdateMemberRequest {
  emailAlerts?: boolean;
  alertEmail?: string;
}
export interface Invite {
  id: string;
  companyId: string;
  email: string;
  status: InviteStatus;
  expiresAt: string;
  createdAt: string;
}

export interface Customer {
  id: string;
  companyId: string;
  name: string;
  contactName: string | null;
  phone: string | null;
  email: string | null;
  addressText: string | null;
  notes: string | null;
  deleted: boolean;
  createdAt: string;
}
export interface CreateCustomerRequest {
  name: string;
  contactName?: string | null;
  phone?: string | null;
  email?: string | null;
  addressText?: string | null;
  notes?: string | null;
}
export type UpdateCustomerRequest = Partial<CreateCustomerRequest>;
export interface Site {
  id: string;
  customerId: string;
  name: string;
  addressText: string | null;
  accessNotes: string | null;
  deleted: boolean;
}
export interface CreateSiteRequest {
  customerId: string;
  name: string;
  addressText?: string | null;
  accessNotes?: string | null;
}
export interface UpdateSiteRequest {
  name?: string;
  addressText?: string | null;
  accessNotes?: string | null;
}

export type ConsumableKind = 'bait' | 'battery' | 'gas';
export type TrapTypeIcon =
  | 'snap'
  | 'gas'
  | 'electric'
  | 'multi_catch'
  | 'cage'
  | 'sewer'
  | 'bait_station'
  | 'insect'
  | 'glue'
  | 'other';
export interface ConsumableRule {
  kind: ConsumableKind;
  intervalDays?: number | null;
  activationCapacity?: number | null;
}
export interface UplinkMapping {
  stateField?: string | null;
  triggeredValues?: string[];
  armedValues?: string[];
  counterField?: string | null;
  batteryPctField?: string | null;
}
export interface TrapType {
  id: string;
  name: string;
  icon: TrapTypeIcon;
  requiresEmptying: boolean;
  consumables: ConsumableRule[];
  inspectionIntervalDays: number | null;
  signalTimeoutMin: number | null;
  uplinkMapping: UplinkMapping | null;
  archived: boolean;
}
export interface CreateTrapTypeRequest {
  name: string;
  icon?: TrapTypeIcon;
  requiresEmptying: boolean;
  consumables: ConsumableRule[];
  inspectionIntervalDays?: number | null;
  signalTimeoutMin?: number | null;
  uplinkMapping?: UplinkMapping | null;
}
export type UpdateTrapTypeRequest = Partial<CreateTrapTypeRequest> & {
  archived?: boolean;
};
export interface UplinkField {
  path: string;
  sampleValues: string[];
}

export type TrapState = 'unplaced' | 'ok' | 'activated' | 'no_signal';
export type Monitoring = 'manual' | 'waiting' | 'reporting';
export type DueStatus = 'ok' | 'due_soon' | 'due';
export type DetectionProblem = 'no_mapping' | 'field_missing';
export interface ConsumableStatus {
  kind: ConsumableKind;
  status: DueStatus;
  changedAt: string | null;
  changedByName: string | null;
  remainingActivations: number | null;
  dueAt: string | null;
  estimatedEmptyAt: string | null;
  remainingPct: number | null;
}
export type ServiceNeedKind =
  | 'emptying'
  | 'detection'
  | 'no_signal'
  | 'gas'
  | 'battery'
  | 'bait'
  | 'inspection';
export interface ServiceNeed {
  kind: ServiceNeedKind;
  status: DueStatus;
  at: string | null;
}
export interface Trap {
  id: string;
  companyId: string;
  customerId: string;
  siteId: string | null;
  typeId: string;
  label: string;
  hardwareId: string | null;
  lat: number | null;
  lng: number | null;
  locationNote: string | null;
  state: TrapState;
  monitoring: Monitoring;
  counter: number;
  counterSince: string;
  batteryPct: number | null;
  batteryLow: boolean;
  lastHeartbeatAt: string | null;
  lastSeenAt: string | null;
  lastActivationAt: string | null;
  lastActivationReceivedAt: string | null;
  signalLostAt: string | null;
  needsEmptyingSince: string | null;
  lastVisitAt: string | null;
  inspectionDueAt: string | null;
  detectionProblem: DetectionProblem | null;
  consumables: ConsumableStatus[];
  serviceNeeds: ServiceNeed[];
  deleted: boolean;
  createdAt: string;
}
export interface CreateTrapRequest {
  customerId: string;
  label: string;
  typeId: string;
  hardwareId?: string | null;
  siteId?: string | null;
  lat?: number | null;
  lng?: number | null;
  locationNote?: string | null;
  moveHardwareId?: boolean;
}
export type UpdateTrapRequest = Partial<CreateTrapRequest>;
export interface CreateTrapBatchRequest {
  customerId: string;
  typeId: string;
  siteId?: string | null;
  labels: string[];
}
export interface Position {
  lat: number;
  lng: number;
}
export interface CounterResetRequest {
  clientId: string;
  reason: string;
}
export interface WeeklyCount {
  weekStart: string;
  count: number;
}
export interface TrapStatistics {
  weeks: WeeklyCount[];
}
export interface TrapActivationCount {
  trapId: string;
  label: string;
  count: number;
}
export interface CustomerStatistics {
  weeks: WeeklyCount[];
  mostActiveTraps: TrapActivationCount[];
}
export type EventKind = 'activation' | 'heartbeat' | 'battery';
export interface TrapEvent {
  id: string;
  trapId: string;
  kind: EventKind;
  receivedAt: string;
  deviceTime: string;
  occurredAt: string;
  batteryPct: number | null;
  payload: unknown;
}

export type NotificationKind = 'activation' | 'signal_lost';
export type EmailStatus = 'off' | 'pending' | 'sent' | 'failed';
export interface Notification {
  id: string;
  companyId: string;
  trapId: string;
  customerId: string;
  kind: NotificationKind;
  createdAt: string;
  occurredAt: string;
  trapLabel: string;
  customerName: string;
  siteName: string | null;
  locationNote: string | null;
  signalRestoredAt: string | null;
  confirmedAt: string | null;
  confirmedBy: string | null;
  confirmedByName: string | null;
  emailStatus: EmailStatus;
}

export type ServiceActionKind =
  'inspection' | 'bait_changed' | 'battery_changed' | 'gas_changed' | 'emptied';
export type Finding =
  | 'no_activity'
  | 'activity'
  | 'bait_consumed'
  | 'damaged'
  | 'missing'
  | 'inaccessible';
export interface VisitTrapRequest {
  trapId: string;
  actions: ServiceActionKind[];
  note?: string | null;
  finding?: Finding | null;
  catchCount?: number | null;
  species?: string | null;
  baitProduct?: string | null;
  baitAmountGrams?: number | null;
}
export interface CreateVisitRequest {
  clientId: string;
  customerId: string;
  at: string;
  note?: string | null;
  traps: VisitTrapRequest[];
}
export interface VisitTrap {
  trapId: string;
  trapLabel: string;
  typeName: string;
  siteName: string | null;
  locationNote: string | null;
  actions: ServiceActionKind[];
  note: string | null;
  finding: Finding | null;
  catchCount: number | null;
  species: string | null;
  baitProduct: string | null;
  baitAmountGrams: number | null;
}
export interface Visit {
  id: string;
  clientId: string;
  companyId: string;
  customerId: string;
  customerName: string;
  userId: string;
  userName: string;
  at: string;
  recordedAt: string;
  note: string | null;
  trapIds: string[];
  traps: VisitTrap[];
  voidedAt: string | null;
  voidedByName: string | null;
  voidReason: string | null;
}

export type LogKind =
  | 'notification'
  | 'notification_confirmed'
  | 'visit'
  | 'service'
  | 'note'
  | 'position_changed'
  | 'counter_reset'
  | 'trap_created'
  | 'trap_deleted'
  | 'signal_restored'
  | 'email_failed'
  | 'trap_updated'
  | 'visit_voided';
export interface LogEntry {
  id: string;
  companyId: string;
  at: string;
  recordedAt: string;
  kind: LogKind;
  refId: string;
  trapId: string | null;
  trapLabel: string | null;
  customerId: string | null;
  customerName: string | null;
  siteId: string | null;
  siteName: string | null;
  userId: string | null;
  userName: string | null;
  text: string;
  title: string;
  detail: string | null;
  details: LogDetails;
  visitId: string | null;
  voided: boolean;
  emailStatus: EmailStatus | null;
}
export type LogDetails =
  | {
      kind: 'notification';
      notificationKind: NotificationKind;
      counter: number;
    }
  | { kind: 'service'; action: ServiceActionKind }
  | { kind: 'position_changed'; from: Position | null; to: Position | null }
  | { kind: 'counter_reset'; previousValue: number; reason: string }
  | {
      kind: Exclude<
        LogKind,
        'notification' | 'service' | 'position_changed' | 'counter_reset'
      >;
    };

export interface DurationSummary {
  count: number;
  medianMinutes: number | null;
  maxMinutes: number | null;
  openCount: number;
}
export interface ReportSummary {
  trapCount: number;
  activationCount: number;
  catchCount: number;
  findingCount: number;
  visitCount: number;
  outageCount: number;
}
export interface ReportMonth {
  month: string;
  activationCount: number;
  catchCount: number;
  findingCount: number;
}
export interface ReportTrap {
  trapId: string;
  label: string;
  typeName: string;
  siteName: string | null;
  locationNote: string | null;
  lat: number | null;
  lng: number | null;
  activationCount: number;
  catchCount: number;
  lastServiceAt: string | null;
  removed: boolean;
}
export interface ReportOutage {
  trapLabel: string;
  lostAt: string;
  restoredAt: string | null;
}
export interface ReportTrapNote {
  trapLabel: string;
  finding: Finding | null;
  note: string | null;
}
export interface ReportVisit {
  id: string;
  at: string;
  userName: string;
  note: string | null;
  trapCount: number;
  catchCount: number;
  trapNotes: ReportTrapNote[];
}
export interface ConsumableUse {
  kind: ConsumableKind;
  changeCount: number;
}
export interface BaitUse {
  product: string | null;
  changeCount: number;
  amountGrams: number;
}
export interface SpeciesCount {
  species: string | null;
  catchCount: number;
}
export interface CustomerReport {
  companyName: string;
  customer: Customer;
  site: Site | null;
  from: string;
  to: string;
  timeZone: string;
  summary: ReportSummary;
  months: ReportMonth[];
  traps: ReportTrap[];
  timeToConfirmation: DurationSummary;
  timeToEmptying: DurationSummary;
  outages: ReportOutage[];
  visits: ReportVisit[];
  consumables: ConsumableUse[];
  baits: BaitUse[];
  species: SpeciesCount[];
}

export interface GatewayRejection {
  at: string;
  endpoint: string;
  message: string;
}
export interface GatewayStatus {
  keyCreatedAt: string | null;
  lastEventAt: string | null;
  lastRejection: GatewayRejection | null;
}
export interface GatewayKey {
  key: string;
}
export interface QuarantinedDevice {
  hardwareId: string;
  firstSeenAt: string;
  lastSeenAt: string;
  eventCount: number;
}

export type LiveResource =
  | 'notifications'
  | 'traps'
  | 'customers'
  | 'sites'
  | 'trapTypes'
  | 'visits'
  | 'log'
  | 'members'
  | 'invites'
  | 'company'
  | 'gateway'
  | 'quarantinedDevices';
export type LiveMessage =
  | { type: 'ready' }
  | { type: 'pong' }
  | { type: 'changed'; resource: LiveResource; ids?: string[] };
