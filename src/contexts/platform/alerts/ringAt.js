const CUE_HEAD_START_MS = 250;

/** An alarm trails its moment a little, so that an app in front can sound first and call it off. */
export const ringAt = alarm => Math.max(alarm.at, Date.now()) + CUE_HEAD_START_MS;
