import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { useSession } from "@contexts/SessionContext";
import { watchRecalls } from "@workflows/recalls/watchRecalls";

import { useSnackbar } from "./useSnackbar";

/** Syncs recalls and matches the stock for as long as the calling component is mounted. */
export function useRecallSync(): void {
  const session = useSession();
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const showFailure = useEffectEvent(() =>
    showSnackbar({ text: t("recalls.sync.checkFailed"), isError: true }),
  );
  useEffect(() => watchRecalls(session, () => showFailure()), [session]);
}
