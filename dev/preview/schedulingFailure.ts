/** After this window event, the preview's scheduler rejects every `schedule` call. */
export const SCHEDULING_FAILURE_EVENT = 'failScheduling';
