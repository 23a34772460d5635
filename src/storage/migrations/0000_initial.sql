CREATE TABLE `attempts` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`level` text NOT NULL,
	`formId` text,
	`state` text NOT NULL,
	`startedAt` integer NOT NULL,
	`finishedAt` integer,
	`startedWithPass` integer NOT NULL,
	`extraTime` integer NOT NULL,
	`currentSection` integer NOT NULL,
	`position` integer NOT NULL,
	`lastSectionEndedAt` integer,
	`breakEndsAt` integer,
	`updatedAt` integer NOT NULL,
	`deviceId` text NOT NULL,
	`sectionDeadlines` text NOT NULL,
	`sections` text NOT NULL
);

CREATE INDEX `attemptsByForm` ON `attempts` (`state`,`formId`,`finishedAt`);
CREATE INDEX `attemptsByKind` ON `attempts` (`kind`,`level`,`state`,`finishedAt`);
CREATE TABLE `cardReviews` (
	`id` text PRIMARY KEY NOT NULL,
	`cardId` text NOT NULL,
	`rating` integer NOT NULL,
	`reviewedAt` integer NOT NULL,
	`reviewedOn` text NOT NULL
);

CREATE TABLE `deviceMetadata` (
	`name` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);

CREATE TABLE `drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`attemptId` text NOT NULL,
	`questionId` text NOT NULL,
	`sectionIndex` integer NOT NULL,
	`position` integer NOT NULL,
	`choice` integer,
	`eliminated` text NOT NULL,
	`flagged` integer NOT NULL,
	`viewedMs` integer NOT NULL,
	`markedAt` integer NOT NULL
);

CREATE TABLE `drawings` (
	`responseId` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`ink` text NOT NULL
);

CREATE TABLE `essayChecklists` (
	`essayId` text PRIMARY KEY NOT NULL,
	`checkedItemIds` text NOT NULL,
	`updatedAt` integer NOT NULL,
	`deviceId` text NOT NULL
);

CREATE TABLE `essayDrafts` (
	`id` text PRIMARY KEY NOT NULL,
	`level` text NOT NULL,
	`promptPairId` text NOT NULL,
	`promptIndex` integer NOT NULL,
	`body` text NOT NULL,
	`startedAt` integer NOT NULL,
	`deadline` integer NOT NULL,
	`extraTime` integer NOT NULL
);

CREATE TABLE `essays` (
	`id` text PRIMARY KEY NOT NULL,
	`level` text NOT NULL,
	`promptPairId` text NOT NULL,
	`promptIndex` integer NOT NULL,
	`body` text NOT NULL,
	`startedAt` integer NOT NULL,
	`deadline` integer NOT NULL,
	`extraTime` integer NOT NULL,
	`finishedAt` integer NOT NULL
);

CREATE TABLE `highlights` (
	`id` text PRIMARY KEY NOT NULL,
	`attemptId` text NOT NULL,
	`sentenceIndexes` text NOT NULL,
	`updatedAt` integer NOT NULL,
	`deviceId` text NOT NULL
);

CREATE TABLE `lessonsDone` (
	`lessonId` text PRIMARY KEY NOT NULL,
	`doneAt` integer NOT NULL
);

CREATE TABLE `mistakeTags` (
	`questionId` text PRIMARY KEY NOT NULL,
	`cause` text,
	`updatedAt` integer NOT NULL,
	`deviceId` text NOT NULL
);

CREATE TABLE `outbox` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`tableName` text NOT NULL,
	`rowKey` text NOT NULL
);

CREATE TABLE `planItems` (
	`id` text PRIMARY KEY NOT NULL,
	`level` text NOT NULL,
	`weekStart` text NOT NULL,
	`slot` text NOT NULL,
	`type` text NOT NULL,
	`refId` text NOT NULL,
	`isRepeat` integer NOT NULL,
	`done` integer NOT NULL,
	`dropped` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`deviceId` text NOT NULL
);

CREATE TABLE `plans` (
	`level` text PRIMARY KEY NOT NULL,
	`startDate` text NOT NULL,
	`weeksWithoutDate` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`deviceId` text NOT NULL
);

CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`level` text NOT NULL,
	`testDate` text,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`deviceId` text NOT NULL
);

CREATE TABLE `purchases` (
	`transactionId` text PRIMARY KEY NOT NULL,
	`productId` text NOT NULL,
	`purchasedAt` integer NOT NULL
);

CREATE TABLE `responses` (
	`id` text PRIMARY KEY NOT NULL,
	`attemptId` text NOT NULL,
	`questionId` text NOT NULL,
	`sectionIndex` integer NOT NULL,
	`position` integer NOT NULL,
	`choice` integer,
	`eliminated` text NOT NULL,
	`flagged` integer NOT NULL,
	`level` text NOT NULL,
	`topicId` text NOT NULL,
	`correct` integer,
	`reached` integer NOT NULL,
	`isRedo` integer NOT NULL,
	`timeSpentSec` integer NOT NULL,
	`answeredAt` integer NOT NULL,
	`answeredOn` text NOT NULL
);

CREATE INDEX `responsesByAttempt` ON `responses` (`attemptId`,`correct`);
CREATE INDEX `responsesByQuestion` ON `responses` (`questionId`);
CREATE INDEX `responsesByDay` ON `responses` (`level`,`reached`,`answeredOn`);
CREATE TABLE `settings` (
	`name` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL,
	`updatedAt` integer NOT NULL,
	`deviceId` text NOT NULL
);

CREATE TABLE `sightings` (
	`questionId` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`firstSeenOn` text NOT NULL,
	`firstSeenAt` integer NOT NULL
);

CREATE INDEX `sightingsByKind` ON `sightings` (`kind`,`firstSeenOn`);
CREATE TABLE `standings` (
	`questionId` text PRIMARY KEY NOT NULL,
	`level` text NOT NULL,
	`topicId` text NOT NULL,
	`firstTryRight` integer,
	`firstAttemptId` text NOT NULL,
	`firstOn` text NOT NULL,
	`lastAt` integer NOT NULL,
	`lastRight` integer NOT NULL,
	`timesReached` integer NOT NULL,
	`missId` text,
	`missKind` text,
	`missAt` integer,
	`missOn` text,
	`passedRetryCount` integer NOT NULL,
	`retryDueOn` text,
	`firstEliminated` text NOT NULL,
	`firstChoice` integer
);

CREATE TABLE `eraseMarkers` (
	`account` text NOT NULL,
	`name` text NOT NULL,
	`isApplied` integer NOT NULL,
	`isUploaded` integer NOT NULL,
	`itemHashes` text NOT NULL,
	PRIMARY KEY(`account`, `name`)
);

CREATE TABLE `rowCopies` (
	`tableName` text NOT NULL,
	`rowKey` text NOT NULL,
	`fileId` integer NOT NULL,
	PRIMARY KEY(`tableName`, `rowKey`, `fileId`)
);

CREATE INDEX `rowCopiesByFile` ON `rowCopies` (`fileId`);
CREATE TABLE `syncFiles` (
	`id` integer PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`size` integer NOT NULL,
	`isOwn` integer NOT NULL,
	`isApplied` integer NOT NULL,
	`isUploaded` integer NOT NULL,
	`missingCount` integer DEFAULT 0 NOT NULL
);

CREATE UNIQUE INDEX `syncFiles_name_unique` ON `syncFiles` (`name`);