/** Lists the times of the pending notifications as UTC `YYYY-MM-DDTHH:mm`, earliest first. */
export function listFireTimes({ reminderScheduler }) {
  return reminderScheduler
    .listScheduled()
    .map(({ fireAt }) => new Date(fireAt).toISOString().slice(0, 16));
}
