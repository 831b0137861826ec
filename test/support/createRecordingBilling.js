/** A Billing that answers with the fixed `status` and records the name of each call. */
export function createRecordingBilling(status) {
  const calls = [];
  const recordCall = (name, result) => async () => {
    calls.push(name);
    return result;
  };
  return {
    calls,
    getStatus: recordCall('getStatus', status),
    openManage: recordCall('openManage'),
    restore: recordCall('restore', status),
  };
}
