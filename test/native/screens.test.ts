import { screen } from "@testing-library/react-native";
import { STACK_SCREENS, TAB_SCREENS } from "../../app/lazy-screens";
import { registerAppTestHooks } from "./support/launch-app";
import { SCREEN_TOURS } from "./support/screen-tours";
import { expectValidViewTree, getFocusedRouteNames, layOutDrawings } from "./support/view-tree";

registerAppTestHooks();

test("every route belongs to a tour", () => {
  const touredRouteNames = SCREEN_TOURS.flatMap((tour) => tour.routeNames);
  expect(touredRouteNames.sort()).toEqual(Object.keys({ ...TAB_SCREENS, ...STACK_SCREENS }).sort());
});

describe.each(["phone", "tablet"] as const)("on a %s", (deviceType) => {
  // A tablet shows the mistake in a pane of the Journal route.
  const isReachable = (routeName: string) => deviceType === "phone" || routeName !== "Mistake";

  test.each(SCREEN_TOURS)("every screen of the $name tour renders", async ({ run, routeNames }) => {
    const visitedRouteNames: string[] = [];
    await run(deviceType, (expectedText) => {
      layOutDrawings();
      expectValidViewTree();
      expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
      visitedRouteNames.push(...getFocusedRouteNames());
    });
    expect(visitedRouteNames).toEqual(expect.arrayContaining(routeNames.filter(isReachable)));
  });
});
