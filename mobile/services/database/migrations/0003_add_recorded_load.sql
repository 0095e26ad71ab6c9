CREATE TABLE `recorded_load` (
	`value` text NOT NULL,
	`unit` text NOT NULL
);
