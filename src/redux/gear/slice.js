import { createCollection } from '../records/collection';
import { changeSettings } from '../settings/slice';

const cameras = createCollection('cameras');
const lenses = createCollection('lenses');

export const camerasReducer = cameras.reducer;
export const lensesReducer = lenses.reducer;

export const selectCameras = state => state.cameras;
export const selectLenses = state => state.lenses;

export const selectActiveCamera = ({ cameras: all, settings }) =>
  all.find(({ id }) => id === settings.activeCameraId) ?? null;

export const selectActiveLens = ({ lenses: all, settings }) =>
  all.find(({ id }) => id === settings.activeLensId) ?? null;

/** A lens that belongs to another camera is put down with it. */
export const activateCamera = cameraId => (dispatch, getState) => {
  const lens = selectActiveLens(getState());
  const fits = lens && [null, cameraId].includes(lens.cameraId);
  dispatch(changeSettings({ activeCameraId: cameraId, activeLensId: fits ? lens.id : null }));
};

export const activateLens = lens =>
  changeSettings({
    activeLensId: lens?.id ?? null,
    ...(lens?.cameraId && { activeCameraId: lens.cameraId }),
  });

export const saveCamera = fields => (dispatch, getState) => {
  const camera = dispatch(cameras.save(fields));
  if (!fields.id && !selectActiveCamera(getState())) dispatch(activateCamera(camera.id));
};

export const saveLens = fields => (dispatch, getState) => {
  const lens = dispatch(lenses.save(fields));
  const active = selectActiveLens(getState());
  if (active ? active.id === lens.id : !fields.id) dispatch(activateLens(lens));
};

/** The camera's lenses stay, as lenses for any camera. */
export const removeCamera = id => (dispatch, getState) => {
  for (const lens of selectLenses(getState()).filter(({ cameraId }) => cameraId === id)) {
    dispatch(lenses.save({ ...lens, cameraId: null }));
  }
  dispatch(cameras.removed([id]));
};

export const removeLens = id => lenses.removed([id]);
