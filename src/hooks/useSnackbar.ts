import { showSnackbar, type SnackbarMessage } from "@redux/overlaySlice";
import { useAppDispatch } from "@redux/store";

export function useSnackbar(): (message: SnackbarMessage) => void {
  const dispatch = useAppDispatch();
  return (message) => {
    dispatch(showSnackbar(message));
  };
}
