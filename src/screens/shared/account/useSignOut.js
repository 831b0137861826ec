import { useDispatch } from 'react-redux';
import { signOut } from '../../../redux/session/authThunks.js';
import { showErrorToast } from '../errors/showErrorToast.js';

export function useSignOut() {
  const dispatch = useDispatch();
  return () => dispatch(signOut()).catch(showErrorToast);
}
