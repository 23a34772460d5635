import { useEffect, useState } from "react";
import { BackHandler, Platform } from "react-native";
import { Column, ListRow, Meter, Page, IllustratedMessage, RaisedButton, RowGroup } from "@/components/kit";
import { LevelCards } from "@/components/LevelCards";
import { validateTestDate, TestDatePicker } from "@/components/TestDatePicker";
import { useCatalog } from "@/hooks/services";
import { useToday } from "@/hooks/use-clock";
import { setPreferences } from "@/hooks/use-preferences";
import { useStudyMutation } from "@/hooks/use-study";
import type { Day } from "@/rules/calendar";
import type { ExamLevel } from "@/rules/exam";
import { enroll, type Goal } from "@/study/profile";

export function FirstRun() {
  const catalog = useCatalog();
  const today = useToday();
  const [stepIndex, setStepIndex] = useState(0);
  const [level, setLevel] = useState<ExamLevel | null>(null);
  const [testDate, setTestDate] = useState<Day | null>(null);
  const saveProfile = useStudyMutation(enroll);

  // The steps are not routes, so Android's back button would otherwise leave the app.
  useEffect(() => {
    if (Platform.OS !== "android" || stepIndex === 0) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      setStepIndex(stepIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [stepIndex]);

  function finishOnboarding(goal: Goal) {
    const [diagnostic] = catalog.forms(goal.level, "diagnostic");
    setPreferences({
      lastRoute: diagnostic ? { name: "Briefing", params: { formId: diagnostic.id } } : null,
    });
    saveProfile(goal);
  }

  const steps = [
    {
      message: (
        <IllustratedMessage
          pose="wave"
          title="Welcome to Quarterpoint"
          text="Get ready for your admission test, one week at a time."
        />
      ),
      body: (
        <RowGroup>
          <ListRow
            icon="timer"
            tone="quant"
            title="Real timing and scoring"
            detail="Learn when to guess and when to skip."
          />
          <ListRow
            icon="pencil"
            tone="reading"
            title="Every answer worked out"
            detail="Compare the steps with your own working."
          />
          <ListRow
            icon="shield-checkmark"
            tone="verbal"
            title="No account, no tracking"
            detail="It all works offline, too."
          />
        </RowGroup>
      ),
      footer: <RaisedButton label="Get started" onPress={() => setStepIndex(1)} />,
    },
    {
      message: (
        <IllustratedMessage
          pose="think"
          title="Which level are you taking?"
          text="Go by the grade you are in now. You can change this later."
        />
      ),
      body: <LevelCards value={level} onChange={setLevel} />,
      footer: <RaisedButton label="Continue" disabled={!level} onPress={() => setStepIndex(2)} />,
    },
    {
      message: (
        <IllustratedMessage
          pose="read"
          title="When is your test?"
          text="Your study plan will end on that day."
        />
      ),
      body: <TestDatePicker value={testDate} today={today} onChange={setTestDate} />,
      footer: level && (
        <>
          <RaisedButton
            secondary
            label="No date yet"
            onPress={() => finishOnboarding({ level, testDate: null })}
          />
          <RaisedButton
            label="Continue"
            disabled={!testDate || !!validateTestDate(testDate, today)}
            onPress={() => finishOnboarding({ level, testDate })}
          />
        </>
      ),
    },
  ];
  const step = steps[stepIndex];

  return (
    <Page
      key={stepIndex}
      width="narrow"
      body="centered"
      onBack={stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined}
      actions={
        <Column grow>
          <Meter
            thin
            label={`Step ${stepIndex + 1} of ${steps.length}`}
            value={stepIndex + 1}
            max={steps.length}
          />
        </Column>
      }
      footer={step?.footer}
    >
      {step?.message}
      {step?.body}
    </Page>
  );
}
