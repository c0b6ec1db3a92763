import type { ItemAnswer } from "@crewpost/core/inspections/inspectionDraft";
import { maxCommentLength } from "@crewpost/core/inspections/schemas";
import { isFailed } from "@crewpost/core/inspections/scoring";
import type { TemplateItem } from "@crewpost/core/inspectionTemplates/schemas";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import PhotoField from "../../../../shared/files/PhotoField";
import { useTranslate } from "../../../../shared/i18n/translation";
import { cardShadow } from "../../../../shared/theme/theme";
import { cardClass } from "../../../../shared/ui/Card";
import IconButton from "../../../../shared/ui/IconButton";
import IconTile from "../../../../shared/ui/IconTile";
import Notice from "../../../../shared/ui/Notice";
import Text from "../../../../shared/ui/Text";
import CommentField from "./CommentField";
import ScorePicker from "./ScorePicker";

interface ItemCardProps {
  inspectionId: string;
  item: TemplateItem;
  answer: ItemAnswer | undefined;
  /** The inspection has all of its own photos, so only a failed item can take another. */
  isPhotoLimitReached: boolean;
  isNarrow: boolean;
  onChange(itemIds: string[], change: ItemAnswer): void;
}

function ItemCard({
  inspectionId,
  item,
  answer = {},
  isPhotoLimitReached,
  isNarrow,
  onChange
}: ItemCardProps): ReactNode {
  const t = useTranslate();
  const { score, comment, photo } = answer;
  const isDeficient = isFailed(answer);
  // Derived from the draft, so that the photo field is open again if the system kills the app behind the camera.
  const showsDetails = isDeficient || comment !== undefined || photo !== undefined;
  const changeAnswer = (change: ItemAnswer): void => onChange([item.id], change);
  return (
    <View role="group" aria-label={item.text} className={`gap-2 pb-4 pt-3 ${cardClass}`} style={cardShadow}>
      <View className="min-h-target flex-row items-center gap-2 pl-4 pr-3">
        <Text variant="strong" className="flex-1">
          {item.text}
        </Text>
        {isDeficient && <IconTile icon="flag" tone="danger" />}
        {!showsDetails && (
          <IconButton
            icon="add-a-photo"
            tone="neutral"
            label={t("inspections.runner.addDetails")}
            onPress={() => changeAnswer({ comment: "" })}
          />
        )}
      </View>
      <View className={isNarrow ? "px-0" : "px-2"}>
        <ScorePicker
          label={t("inspections.runner.score")}
          value={score}
          onChange={(newScore) => changeAnswer({ score: newScore })}
        />
      </View>
      {showsDetails && (
        <View className="gap-3 px-3">
          {isDeficient && (
            <Notice tone="danger" icon="flag" text={t("inspections.runner.createsDeficiency")} />
          )}
          {isDeficient || photo || !isPhotoLimitReached ? (
            <PhotoField
              label={t("inspections.runner.photo")}
              isOptional
              maxCount={1}
              recoveryKey={`inspection.${inspectionId}.${item.id}`}
              value={photo ? [photo] : []}
              onChange={([photoId = null]) => changeAnswer({ photo: photoId })}
            />
          ) : (
            <Text variant="caption">{t("inspections.runner.photoLimit")}</Text>
          )}
          <CommentField
            label={t("inspections.runner.comment")}
            maxLength={maxCommentLength}
            value={comment}
            onChange={(text) => changeAnswer({ comment: text })}
          />
        </View>
      )}
    </View>
  );
}

// A tap re-renders only its own item.
export default memo(ItemCard);
