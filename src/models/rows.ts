import {z} from 'zod';

import {
  calendarDaySchema,
  createNameSchema,
  decimalSchema,
  fractionSchema,
  idSchema,
  instantSchema,
  makeOptional,
  optionalTextSchema,
  textSchema,
} from './fields';

export const ZONE_TYPES = [
  'electrical_panel',
  'utility_room',
  'water',
  'hvac',
  'cabinet',
  'other',
] as const;
export const OBJECT_KINDS = [
  'breaker',
  'valve',
  'filter',
  'sensor',
  'pump',
  'boiler',
  'safety_device',
  'other',
] as const;
export const TASK_TYPES = ['one_time', 'recurring'] as const;
export const INTERVAL_UNITS = ['day', 'week', 'month', 'year'] as const;

const INTERVAL_MESSAGE = 'Enter a whole number from 1 to 99.';

export const homeSchema = z.object({
  id: idSchema,
  name: createNameSchema(60),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  origin: z.enum(['local', 'imported']),
  preparedBy: optionalTextSchema,
});

export const zoneSchema = z.object({
  id: idSchema,
  homeId: idSchema,
  parentZoneId: makeOptional(idSchema),
  name: createNameSchema(60),
  type: z.enum(ZONE_TYPES),
  sortIndex: z.int(),
  arMapFile: makeOptional(z.string()),
});

export const photoSchema = z.object({
  id: idSchema,
  zoneId: idSchema,
  filePath: z.string(),
  width: z.int().positive(),
  height: z.int().positive(),
  sortIndex: z.int(),
  takenAt: instantSchema,
});

export const regionSchema = z.object({
  id: idSchema,
  photoId: idSchema,
  childZoneId: idSchema,
  x: fractionSchema,
  y: fractionSchema,
  w: fractionSchema,
  h: fractionSchema,
});

export const objectSchema = z.object({
  id: idSchema,
  zoneId: idSchema,
  name: createNameSchema(80),
  physicalLabel: optionalTextSchema,
  kind: z.enum(OBJECT_KINDS),
  purpose: optionalTextSchema,
  locationNote: optionalTextSchema,
  manufacturer: optionalTextSchema,
  model: optionalTextSchema,
  serial: optionalTextSchema,
  installedOn: makeOptional(calendarDaySchema),
  emergency: z.boolean().nullish().transform(Boolean),
});

export const pinSchema = z.object({
  id: idSchema,
  photoId: idSchema,
  objectId: idSchema,
  x: fractionSchema,
  y: fractionSchema,
});

export const arAnchorSchema = z.object({
  id: idSchema,
  zoneId: idSchema,
  objectId: idSchema,
  transform: z.array(z.number()).length(16),
});

export const readingFieldsSchema = z.object({
  id: idSchema,
  objectId: idSchema,
  name: textSchema,
  unit: textSchema,
  min: makeOptional(z.number()),
  max: makeOptional(z.number()),
});

/** Separate from the fields because zod cannot `pick` from a refined object. */
export const readingRangeCheck = z.refine<{
  min: number | null;
  max: number | null;
}>(({min, max}) => min === null || max === null || min <= max, {
  path: ['min'],
  message: 'The minimum must not exceed the maximum.',
});

export const readingSchema = readingFieldsSchema.check(readingRangeCheck);

export const connectionSchema = z.object({
  id: idSchema,
  fromObjectId: idSchema,
  toObjectId: idSchema,
  note: optionalTextSchema,
});

export const documentSchema = z.object({
  id: idSchema,
  objectId: idSchema,
  title: textSchema,
  filePath: z.string(),
  mime: textSchema,
  addedAt: instantSchema,
});

export const serviceEntrySchema = z.object({
  id: idSchema,
  objectId: idSchema,
  date: calendarDaySchema,
  description: textSchema,
  performedBy: optionalTextSchema,
  cost: makeOptional(decimalSchema),
});

export const taskFieldsSchema = z.object({
  id: idSchema,
  homeId: idSchema,
  objectId: makeOptional(idSchema),
  title: textSchema,
  type: z.enum(TASK_TYPES),
  dueDate: calendarDaySchema,
  intervalValue: makeOptional(
    z.int(INTERVAL_MESSAGE).min(1, INTERVAL_MESSAGE).max(99, INTERVAL_MESSAGE),
  ),
  intervalUnit: makeOptional(z.enum(INTERVAL_UNITS)),
  status: z.enum(['open', 'done']),
  notes: optionalTextSchema,
  notifyId: makeOptional(z.string()),
});

export const taskIntervalCheck = z.refine<{
  type: TaskType;
  intervalValue: number | null;
  intervalUnit: IntervalUnit | null;
}>(
  task =>
    task.type === 'one_time' ||
    (task.intervalValue !== null && task.intervalUnit !== null),
  {path: ['intervalValue'], message: INTERVAL_MESSAGE},
);

export const taskSchema = taskFieldsSchema.check(taskIntervalCheck);

export const checklistSchema = z.object({
  id: idSchema,
  homeId: idSchema,
  title: textSchema,
});

export const checklistItemSchema = z.object({
  id: idSchema,
  checklistId: idSchema,
  text: textSchema,
  objectId: makeOptional(idSchema),
  sortIndex: z.int(),
});

export const checklistRunSchema = z.object({
  id: idSchema,
  checklistId: idSchema,
  startedAt: instantSchema,
  finishedAt: makeOptional(instantSchema),
  checkedItemIds: z
    .array(idSchema)
    .nullish()
    .transform(ids => ids ?? []),
  /** Snapshot taken when the run finished; null while it is unfinished. */
  items: makeOptional(
    z.array(z.object({text: textSchema, checked: z.boolean()})),
  ),
});

export type ZoneType = (typeof ZONE_TYPES)[number];
export type ObjectKind = (typeof OBJECT_KINDS)[number];
export type TaskType = (typeof TASK_TYPES)[number];
export type IntervalUnit = (typeof INTERVAL_UNITS)[number];

export type Home = z.output<typeof homeSchema>;
export type Zone = z.output<typeof zoneSchema>;
export type Photo = z.output<typeof photoSchema>;
export type Region = z.output<typeof regionSchema>;
export type HomeObject = z.output<typeof objectSchema>;
export type Pin = z.output<typeof pinSchema>;
export type ArAnchor = z.output<typeof arAnchorSchema>;
export type Reading = z.output<typeof readingSchema>;
export type Connection = z.output<typeof connectionSchema>;
export type ObjectDocument = z.output<typeof documentSchema>;
export type ServiceEntry = z.output<typeof serviceEntrySchema>;
export type Task = z.output<typeof taskSchema>;
export type Checklist = z.output<typeof checklistSchema>;
export type ChecklistItem = z.output<typeof checklistItemSchema>;
export type ChecklistRun = z.output<typeof checklistRunSchema>;
