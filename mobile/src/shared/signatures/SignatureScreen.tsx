import type { SignatureInput } from "@crewpost/core/signatures/schemas";
import { hashSignedContent } from "@crewpost/core/signatures/signing";
import { nameSchema } from "@crewpost/core/values/fields";
import { type ReactNode, useEffect, useState } from "react";
import { ScrollView, View } from "react-native";
import { z } from "zod";
import { decodeBase64 } from "../files/decodeBase64";
import { saveUnsentFile } from "../files/saveUnsentFile";
import FormField from "../forms/FormField";
import SubmitButton from "../forms/SubmitButton";
import TextField from "../forms/TextField";
import { useSchemaForm } from "../forms/useSchemaForm";
import { useTranslate } from "../i18n/translation";
import ScreenFrame, { getColumnClass, type ScreenFrameProps } from "../layout/ScreenFrame";
import { useWriteIdentity } from "../offline/useWriteIdentity";
import { useAppNavigation } from "../registry/navigation";
import { useServices } from "../services";
import Text from "../ui/Text";
import SignatureField from "./SignatureField";

const imageUrlSchema = z.string().refine(Boolean, "blank_signature");

interface SignatureScreenProps extends Pick<ScreenFrameProps, "title" | "subtitle"> {
  /** What the signer confirms. */
  statement: string;
  /** Someone other than the member signs on this phone. */
  asksForName?: boolean;
  signedContent: unknown;
  onSign(signature: SignatureInput): Promise<unknown>;
}

/** Only a long statement scrolls, because a scroll view would take the pad's strokes for its own gestures. */
export default function SignatureScreen({
  statement,
  asksForName,
  signedContent,
  onSign,
  ...frameProps
}: SignatureScreenProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { fileStores } = useServices();
  const createWriteIdentity = useWriteIdentity();
  // The signer has not seen a change that arrives while this screen is open.
  const [contentHash] = useState(() => hashSignedContent(signedContent));
  const form = useSchemaForm({
    schema: z.object({ signerName: asksForName ? nameSchema : z.string(), imageUrl: imageUrlSchema }),
    defaultValues: { signerName: "", imageUrl: "" },
    async onSubmit({ signerName, imageUrl }) {
      const content = decodeBase64(imageUrl.slice(imageUrl.indexOf(",") + 1));
      const fileId = await saveUnsentFile(fileStores, { content, contentType: "image/png" });
      await onSign({ ...createWriteIdentity(), fileId, contentHash, signerName: signerName || null });
    }
  });

  // On iOS a stroke to the right would otherwise swipe back.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  // A small screen has no room to repeat the fields' errors above the button.
  const errorText = Object.keys(form.formState.errors).length > 0 ? null : form.errorText;
  return (
    <ScreenFrame
      {...frameProps}
      footer={<SubmitButton form={{ ...form, errorText }} label={t("files.signature.sign")} />}
    >
      <View className={`flex-1 gap-2 overflow-hidden pt-2 ${getColumnClass(false)}`}>
        {asksForName && (
          <FormField
            form={form}
            name="signerName"
            component={TextField}
            kind="name"
            label={t("files.signature.signerName")}
          />
        )}
        <ScrollView tabIndex={0} className="grow-0">
          <Text variant="label" color="muted">
            {statement}
          </Text>
        </ScrollView>
        <FormField form={form} name="imageUrl" component={SignatureField} />
      </View>
    </ScreenFrame>
  );
}
