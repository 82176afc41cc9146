import Constants from "expo-constants";
import { useTranslation } from "react-i18next";

import { Notice } from "@components/feedback/Notice";
import { IconRow } from "@components/layout/IconRow";
import { ListRow } from "@components/layout/ListRow";
import { RowGroup } from "@components/layout/RowGroup";
import { Screen } from "@components/layout/Screen";
import { ScrollContent } from "@components/layout/ScrollContent";
import { GroupLabel } from "@components/layout/SectionHeader";
import { StackHeader } from "@components/layout/StackHeader";
import { Icon } from "@components/media/Icon";
import { Text } from "@components/typography/Text";
import { SPACING } from "@constants/theme";
import { useServices } from "@contexts/ServicesContext";

const STORAGE_TOPICS = [
  { id: "stored", icon: "lock-outline" },
  { id: "untracked", icon: "eye-off-outline" },
] as const;

const HOST_TOPICS = [
  { id: "products", icon: "barcode-scan" },
  { id: "recalls", icon: "shield-alert-outline" },
] as const;

const CREDITS = [
  { id: "products", name: "Open Food Facts", url: "https://world.openfoodfacts.org/terms-of-use" },
  { id: "recalls", name: "RappelConso", url: "https://rappel.conso.gouv.fr/" },
  { id: "illustrations", name: "Fluent Emoji", url: "https://github.com/microsoft/fluentui-emoji" },
  { id: "icons", name: "Material Design Icons", url: "https://pictogrammers.com/library/mdi/" },
  { id: "typeface", name: "Figtree", url: "https://github.com/erikdkennedy/figtree" },
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  const { links } = useServices();

  const renderTopic = ({ id, icon }: (typeof STORAGE_TOPICS | typeof HOST_TOPICS)[number]) => (
    <IconRow
      key={id}
      icon={icon}
      title={t(`settings.about.topics.${id}.title`)}
      subtitle={t(`settings.about.topics.${id}.text`)}
    />
  );

  return (
    <Screen header={<StackHeader title={t("settings.about.title")} />}>
      <ScrollContent gap="none">
        <Notice
          tone="warning"
          icon="label-outline"
          title={t("settings.about.labelTitle")}
          message={t("settings.about.labelMessage")}
        />
        <GroupLabel title={t("settings.about.storage")} />
        <RowGroup>{STORAGE_TOPICS.map(renderTopic)}</RowGroup>
        <GroupLabel title={t("settings.about.hosts")} />
        <RowGroup>{HOST_TOPICS.map(renderTopic)}</RowGroup>
        <GroupLabel title={t("settings.about.credits")} />
        <RowGroup>
          {CREDITS.map(({ id, name, url }) => (
            <ListRow
              key={id}
              role="link"
              title={name}
              subtitle={t(`settings.about.licences.${id}`)}
              trailing={<Icon name="open-in-new" size={20} color="textSecondary" />}
              onPress={() => links.openUrl(url)}
            />
          ))}
        </RowGroup>
        <Text
          variant="secondary"
          color="textSecondary"
          align="center"
          style={{ marginTop: SPACING.xl }}
        >
          Cellier {Constants.expoConfig?.version}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
