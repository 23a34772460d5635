declare module "*.ttf" {
  const assetId: number;
  export default assetId;
}

declare module "*.sql" {
  const statements: string;
  export default statements;
}
