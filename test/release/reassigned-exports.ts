import { parseSync, traverse } from "@babel/core";

/** The exports whose variable a function assigns again. Without live bindings, importers keep the first value. */
export function findReassignedExports(bundle: string): string[] {
  const syntaxTree = parseSync(bundle, { configFile: false, sourceType: "script" });
  if (!syntaxTree) throw new Error("parseSync returned null for the bundle.");
  const exportNames: string[] = [];
  traverse(syntaxTree, {
    AssignmentExpression(path) {
      const { right } = path.node;
      if (!path.get("left").matchesPattern("exports", true) || right.type !== "Identifier") return;
      const binding = path.scope.getBinding(right.name);
      const isReassigned = binding?.constantViolations.some(
        (assignment) => assignment.scope.getFunctionParent() !== binding.scope,
      );
      if (isReassigned) exportNames.push(right.name);
    },
  });
  return exportNames;
}
