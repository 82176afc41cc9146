import { useTranslation } from "react-i18next";
import { match, P } from "ts-pattern";

import { ErrorState } from "@components/feedback/ErrorState";
import { OfflineChip } from "@components/feedback/OfflineChip";
import { Screen } from "@components/layout/Screen";
import { StackHeader } from "@components/layout/StackHeader";
import { useRecallQuery } from "@hooks/recalls";
import type { RootScreenProps } from "@navigation/routes";

import { OfficialLinkButton } from "./components/OfficialLinkButton";
import { RecallDetailContent } from "./RecallDetailContent";
import { RecallDetailLoading } from "./RecallDetailLoading";
import { RecallDetailMissing } from "./RecallDetailMissing";

export function RecallDetailScreen({ route }: RootScreenProps<"RecallDetail">) {
  const { t } = useTranslation();
  const { data: recall, isError, refetch } = useRecallQuery(route.params.recallId);
  const noticeUrl = recall?.notice.noticeUrl;
  return (
    <Screen
      header={<StackHeader title={t("recalls.detail.title")} actions={<OfflineChip />} />}
      footer={
        noticeUrl && <OfficialLinkButton url={noticeUrl} label={t("recalls.detail.openNotice")} />
      }
    >
      {match({ recall, isError })
        .with({ isError: true }, () => <ErrorState onRetry={refetch} />)
        .with({ recall: P.nonNullable }, (state) => <RecallDetailContent recall={state.recall} />)
        .with({ recall: null }, () => <RecallDetailMissing />)
        .otherwise(() => (
          <RecallDetailLoading />
        ))}
    </Screen>
  );
}
