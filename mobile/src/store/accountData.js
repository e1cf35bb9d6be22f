import { MINUTE } from '#core/time.js';
import { saveJsonFile } from '../device/saveFile.js';
import { useWrite } from './outbox/hooks.js';
import { request } from './request.js';
import { forgetMember } from './session.js';

const downloadData = () => async (dispatch) => {
  const data = await dispatch(request({ url: '/account/export', timeout: 2 * MINUTE }));
  await saveJsonFile('personality-dating-data.json', JSON.stringify(data, null, 2));
};

const deleteAccount = () => async (dispatch) => {
  await dispatch(request({ method: 'DELETE', url: '/account' }));
  await dispatch(forgetMember());
};

export const useDownloadData = () => useWrite(downloadData);
export const useDeleteAccount = () => useWrite(deleteAccount);
