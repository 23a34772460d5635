import type { Sql } from "./database";
import { cardReviews, type CardReview } from "./schema";

export const listCardReviews = (sql: Sql): Promise<CardReview[]> => sql.select().from(cardReviews);
