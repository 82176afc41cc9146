import { useTranslation } from "react-i18next";

import { Button, type ButtonProps } from "@components/buttons/Button";
import { useServices } from "@contexts/ServicesContext";
import { useSnackbar } from "@hooks/useSnackbar";

/** `url` comes from the record validator, which keeps only links to the official site. */
export function OfficialLinkButton({
  url,
  ...props
}: Pick<ButtonProps, "label" | "size"> & { url: string }) {
  const { t } = useTranslation();
  const { links } = useServices();
  const showSnackbar = useSnackbar();
  const showFailure = () => showSnackbar({ text: t("recalls.detail.linkFailed"), isError: true });
  return (
    <Button
      {...props}
      variant="secondary"
      icon="open-in-new"
      onPress={() => void links.openUrl(url).catch(showFailure)}
    />
  );
}
