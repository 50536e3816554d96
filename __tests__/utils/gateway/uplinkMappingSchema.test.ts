import {
  getSignalTimeoutMin,
  uplinkMappingSchema,
  type UplinkMappingValues,
} from '@/utils/gateway/uplinkMappingSchema';

const values: UplinkMappingValues = {
  mode: 'state',
  field: ' trapState ',
  triggeredValues: 'trapped',
  armedValues: '',
  batteryPctField: '',
  signalTimeoutMin: 35,
};

function getErrorPaths(changes: Partial<UplinkMappingValues>) {
  return uplinkMappingSchema
    .safeParse({ ...values, ...changes })
    .error?.issues.map(issue => issue.path.join());
}

it('sets the timeout of a daily reporter to 49 hours', () => {
  expect(getSignalTimeoutMin(24 * 60)).toBe(49 * 60);
});

it('splits values at commas and semicolons', () => {
  const request = uplinkMappingSchema.parse({
    ...values,
    triggeredValues: ' trapped;closed , 1,',
  });
  expect(request.uplinkMapping?.triggeredValues).toEqual([
    'trapped',
    'closed',
    '1',
  ]);
});

it('sends no state values for a counter field', () => {
  const request = uplinkMappingSchema.parse({
    ...values,
    mode: 'counter',
    field: 'strikes',
  });
  expect(request.uplinkMapping).toEqual({
    counterField: 'strikes',
    batteryPctField: null,
  });
});

it('requires a triggered value for a state field', () => {
  expect(getErrorPaths({ triggeredValues: ' , ' })).toEqual([
    'triggeredValues',
  ]);
});

it('rejects a value that is both triggered and armed', () => {
  expect(getErrorPaths({ armedValues: 'Trapped' })).toEqual(['armedValues']);
});

it('requires a report interval', () => {
  expect(getErrorPaths({ signalTimeoutMin: null })).toEqual([
    'signalTimeoutMin',
  ]);
});
