const SUBJECTS = {
  filmId: exposure => exposure.film,
  cameraId: exposure => exposure.camera,
};

/** The films or cameras in a history, by the name that each had when last used. */
export function subjectsIn(history, idField) {
  const names = new Map();
  for (const exposure of history) {
    const id = exposure[idField];
    if (id && !names.has(id)) names.set(id, SUBJECTS[idField](exposure)?.name ?? '');
  }
  return [...names].map(([id, name]) => ({ id, name }));
}

export const filterHistory = (history, { filmId, cameraId }) =>
  filmId || cameraId
    ? history.filter(
        exposure =>
          (!filmId || exposure.filmId === filmId) && (!cameraId || exposure.cameraId === cameraId),
      )
    : history;
