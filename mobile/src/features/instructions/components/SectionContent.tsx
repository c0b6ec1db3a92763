import type { SectionFields } from "@crewpost/core/instructions/schemas";
import type { ReactNode } from "react";
import PhotoStrip from "../../../shared/files/PhotoStrip";
import { useAppNavigation } from "../../../shared/registry/navigation";
import ListRow from "../../../shared/ui/ListRow";
import Text from "../../../shared/ui/Text";

interface SectionContentProps {
  section: SectionFields;
}

export default function SectionContent({
  section: { body, photoIds, attachments }
}: SectionContentProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <>
      {!!body && <Text selectable>{body}</Text>}
      <PhotoStrip photoIds={photoIds} size={100} />
      {attachments.map((attachment) => (
        <ListRow
          key={attachment.fileId}
          isPlain
          icon="picture-as-pdf"
          title={attachment.name}
          onPress={() => navigation.navigate("InstructionAttachment", attachment)}
        />
      ))}
    </>
  );
}
