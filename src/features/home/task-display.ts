import type { Activity } from "@/catalog/syllabus";
import { TOPICS } from "@/catalog/topics";
import type { IconName } from "@/components/kit";
import { joinWithDots } from "@/lib/format-text";
import { formatApproximateDuration } from "@/lib/format-time";
import type { ToneName } from "@/theme";

function getActivityKind({ kind, topicId }: Activity): { name: string; icon: IconName } {
  if (kind === "lesson") return { name: "Lesson", icon: "school" };
  if (kind === "review") return { name: "Review", icon: "refresh" };
  return topicId ? { name: "Drill", icon: "barbell" } : { name: "Timed test", icon: "timer" };
}

export function getActivityDisplay(activity: Activity, isRetake = false) {
  const { name, icon } = getActivityKind(activity);
  const tone: ToneName = activity.topicId ? TOPICS[activity.topicId].section : "brand";
  return {
    title: activity.title,
    icon,
    tone,
    detail: joinWithDots(isRetake ? "Retake" : name, formatApproximateDuration(activity.minutes)),
  };
}
