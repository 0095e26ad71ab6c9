CREATE TABLE `clock_events` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`supervisor_id` text NOT NULL,
	`worker_id` text NOT NULL,
	`kind` text NOT NULL,
	`occurred_at` text NOT NULL,
	`work_date` text NOT NULL,
	`status` text NOT NULL,
	`updated_at` text NOT NULL,
	`sync_state` text NOT NULL,
	`sync_error` text,
	`synced_at` text,
	`retain_until` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `clock_events_id_unique` ON `clock_events` (`id`);--> statement-breakpoint
CREATE INDEX `clock_events_occurred_at` ON `clock_events` (`occurred_at`);--> statement-breakpoint
CREATE INDEX `clock_events_worker` ON `clock_events` (`worker_id`,`occurred_at`);--> statement-breakpoint
CREATE INDEX `clock_events_sync_state` ON `clock_events` (`sync_state`);--> statement-breakpoint
CREATE INDEX `clock_events_retain_until` ON `clock_events` (`retain_until`);--> statement-breakpoint
ALTER TABLE `companies` ADD `uses_crew_clock` integer DEFAULT false NOT NULL;