import { useMutation, type UseMutationOptions } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useSession } from "@contexts/SessionContext";
import { isDiskFullError } from "@db/errors";
import type { Session } from "@workflows/session";

import { useSnackbar } from "./useSnackbar";

/**
 * Runs a write and shows a snackbar if it fails. Callbacks in `options` run even after the
 * component unmounts; those passed to `mutate` do not.
 */
export function useSessionMutation<Result, Variables = void, Context = unknown>(
  write: (session: Session, variables: Variables) => Promise<Result>,
  options: Omit<UseMutationOptions<Result, Error, Variables, Context>, "mutationFn"> = {},
) {
  const session = useSession();
  const showSnackbar = useSnackbar();
  const { t } = useTranslation();

  return useMutation({
    ...options,
    mutationFn: (variables: Variables) => write(session, variables),
    onError: (error, ...details) => {
      const text = t(isDiskFullError(error) ? "common.errors.diskFull" : "common.errors.write");
      showSnackbar({ text, isError: true });
      return options.onError?.(error, ...details);
    },
  });
}
