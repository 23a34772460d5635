import Constants from "expo-constants";
import { getContentCounts } from "@/catalog/content-counts";
import { LEVEL_FACTS } from "@/catalog/topics";
import { AppText, IllustratedMessage, ListRow, Page, RowGroup } from "@/components/kit";
import type { RouteProps } from "@/hooks/navigation";
import { useCatalog } from "@/hooks/services";
import { formatCount, joinWithDots } from "@/lib/format-text";
import { EXAM_LEVELS } from "@/rules/exam";

export function AboutScreen({ navigation }: RouteProps<"About">) {
  const catalog = useCatalog();
  return (
    <Page width="narrow" title="About" onBack={navigation.goBack}>
      <IllustratedMessage
        pose="wave"
        title={`Quarterpoint ${Constants.expoConfig?.version ?? ""}`}
        text="Named for the quarter point that a wrong answer costs."
      />
      <RowGroup>
        {EXAM_LEVELS.map((level) => {
          const { questionCount, passageCount, lessonCount } = getContentCounts(catalog, level);
          const detail = joinWithDots(
            formatCount(questionCount, "question"),
            formatCount(passageCount, "passage"),
            formatCount(lessonCount, "lesson"),
          );
          return <ListRow key={level} icon="library" title={LEVEL_FACTS[level].name} detail={detail} />;
        })}
      </RowGroup>
      <AppText type="small" soft>
        Every question, passage and lesson is original. They were written and checked by AI models, and have
        not been tried on students. Scores here don’t predict an official score.
      </AppText>
      <AppText type="small" soft>
        SSAT is a registered trademark of The Enrollment Management Association. Quarterpoint is not
        affiliated with it or endorsed by it.
      </AppText>
      <AppText type="small" soft>
        Nunito and the KaTeX fonts are used under the SIL Open Font License, and Ionicons under the MIT
        License.
      </AppText>
    </Page>
  );
}
