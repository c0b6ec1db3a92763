import type { ReactNode } from "react";
import { Modal, ScrollView, View } from "react-native";
import { useStore } from "zustand";
import { useTranslate } from "../i18n/translation";
import Button from "./Button";
import { confirmationStore } from "./confirmAction";
import Text from "./Text";

/** Shows the pending `confirmAction`. Mounted once. */
export default function ConfirmDialog(): ReactNode {
  const t = useTranslate();
  const { confirmation } = useStore(confirmationStore);
  if (!confirmation) return null;
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = t("common.cancel"),
    isDestructive = true,
    resolve
  } = confirmation;

  function closeDialog(isConfirmed: boolean): void {
    confirmationStore.setState({ confirmation: null });
    resolve(isConfirmed);
  }

  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={() => closeDialog(false)}>
      <ScrollView className="bg-main/50" contentContainerClassName="grow items-center justify-center p-5">
        <View className="w-full max-w-form gap-3 rounded-header bg-card p-5">
          <Text role="heading" variant="subheading">
            {title}
          </Text>
          <Text color="muted" className="pb-1">
            {message}
          </Text>
          <Button
            variant={isDestructive ? "danger" : "filled"}
            label={confirmLabel}
            onPress={() => closeDialog(true)}
          />
          <Button variant="soft" label={cancelLabel} onPress={() => closeDialog(false)} />
        </View>
      </ScrollView>
    </Modal>
  );
}
