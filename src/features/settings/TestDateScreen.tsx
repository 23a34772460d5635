import { useState } from "react";
import { AppText, Page, RaisedButton } from "@/components/kit";
import { TestDatePicker, validateTestDate } from "@/components/TestDatePicker";
import type { RouteProps } from "@/hooks/navigation";
import { useToday } from "@/hooks/use-clock";
import { useStudentProfile, useStudyMutation } from "@/hooks/use-study";
import { changeGoal } from "@/study/profile";

export function TestDateScreen({ navigation }: RouteProps<"TestDate">) {
  const today = useToday();
  const savedDate = useStudentProfile().testDate;
  const [testDate, setTestDate] = useState(savedDate && savedDate >= today ? savedDate : null);
  const updateGoal = useStudyMutation(changeGoal, () => navigation.goBack());
  return (
    <Page
      width="narrow"
      title="Test date"
      onBack={navigation.goBack}
      footer={
        <>
          <RaisedButton secondary label="No date yet" onPress={() => updateGoal({ testDate: null })} />
          <RaisedButton
            label="Save date"
            disabled={!testDate || !!validateTestDate(testDate, today)}
            onPress={() => updateGoal({ testDate })}
          />
        </>
      }
    >
      <TestDatePicker value={testDate} today={today} onChange={setTestDate} />
      <AppText soft center>
        Your plan stretches or shrinks to fit. What you have finished stays finished.
      </AppText>
    </Page>
  );
}
