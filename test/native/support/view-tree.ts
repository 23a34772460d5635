import { fireEvent, screen } from "@testing-library/react-native";
import type { ReactTestRendererJSON as HostNode } from "react-test-renderer";

const CONTROL_ROLES = ["button", "checkbox", "radio", "switch", "tab"];

const getDescendants = ({ children }: HostNode): HostNode[] =>
  (children ?? []).flatMap((child) => (typeof child === "string" ? [] : [child, ...getDescendants(child)]));

const isControl = ({ type, props }: HostNode) =>
  type === "TextInput" || CONTROL_ROLES.includes(props.role ?? props.accessibilityRole);

/** A browser displays a string outside Text; a native renderer rejects it. */
const getBareText = ({ type, children }: HostNode) =>
  type === "Text" ? [] : (children ?? []).filter((child) => typeof child === "string");

/** VoiceOver treats an accessible view as one element and cannot focus the controls inside it. */
const getUnreachableControls = (node: HostNode) =>
  node.props.accessible ? getDescendants(node).filter(isControl) : [];

export function expectValidViewTree(): void {
  const nodes = [screen.toJSON() ?? []].flat().flatMap((root) => [root, ...getDescendants(root)]);
  expect(nodes.flatMap(getBareText)).toEqual([]);
  expect(nodes.flatMap(getUnreachableControls)).toEqual([]);
  expect(
    screen.queryByText(/This screen hit a problem|This didn’t load/, { includeHiddenElements: true }),
  ).toBeNull();
}

/** Charts and the scratch pad draw nothing until they have a size, and Jest has no layout engine. */
export function layOutDrawings(): void {
  const layout = { x: 0, y: 0, width: 320, height: 200 };
  for (const drawing of screen.queryAllByRole("img"))
    if (drawing.props.onLayout) fireEvent(drawing, "layout", { nativeEvent: { layout } });
}

/** Returns the focused stack route and, when that is "Tabs", the focused tab. Names can repeat. */
export const getFocusedRouteNames = (): string[] =>
  screen.root
    .findAll(({ props }) => props.route && props.navigation?.isFocused())
    .map(({ props }) => props.route.name);
