/** The sound file of each kind of alarm. */
export const SOUNDS = { close: 'alarm', headsUp: 'warning', test: 'alarm' };

/** One fixed id for each kind, so that arming again replaces. */
export const notificationOf = ({ kind, at, exposureId, title, body }) => ({
  id: kind,
  title,
  body,
  data: { at: String(at), ...(exposureId && { exposureId }) },
});

export const alarmOf = ({ id, data }) => ({
  kind: id,
  at: Number(data.at),
  exposureId: data.exposureId,
});
