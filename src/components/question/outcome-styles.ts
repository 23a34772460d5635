import { outcomeOf, type Outcome } from "@/rules/scoring";
import type { Response } from "@/storage/schema";
import type { ToneName } from "@/theme";
import type { IconName } from "../kit";

export const OUTCOME_STYLES: Record<
  Outcome | "unreached",
  { label: string; icon: IconName; tone?: ToneName }
> = {
  right: { label: "Right", icon: "checkmark-circle", tone: "right" },
  wrong: { label: "Wrong", icon: "close-circle", tone: "wrong" },
  blank: { label: "Blank", icon: "remove-circle" },
  unreached: { label: "Not reached", icon: "time" },
};

export const getOutcomeStyle = (response: Response) =>
  OUTCOME_STYLES[response.reached ? outcomeOf(response) : "unreached"];
