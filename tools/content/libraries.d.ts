declare module "moby" {
  export function search(term: string): string[];
}
