CREATE TABLE `brands` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`is_predefined` integer NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `corrections` (
	`id` text PRIMARY KEY NOT NULL,
	`weighing_id` text NOT NULL,
	`order` integer NOT NULL,
	`kind` text NOT NULL,
	`action` text NOT NULL,
	`label` text NOT NULL,
	`arm` real NOT NULL,
	`amount` text NOT NULL,
	`fuel_type` text,
	FOREIGN KEY (`weighing_id`) REFERENCES `weighings`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `corrections_weighing` ON `corrections` (`weighing_id`,`order`);--> statement-breakpoint
CREATE TABLE `metadata` (
	`key` text PRIMARY KEY NOT NULL,
	`value` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`weighing_id` text NOT NULL,
	`order` integer NOT NULL,
	`file_uri` text NOT NULL,
	`taken_at` integer NOT NULL,
	FOREIGN KEY (`weighing_id`) REFERENCES `weighings`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `photos_weighing` ON `photos` (`weighing_id`,`order`);--> statement-breakpoint
CREATE TABLE `readings` (
	`id` text PRIMARY KEY NOT NULL,
	`weighing_id` text NOT NULL,
	`order` integer NOT NULL,
	`point_label` text NOT NULL,
	`position` text NOT NULL,
	`arm` real,
	`scale_id` text,
	`source` text NOT NULL,
	`gross` real,
	`tare` real NOT NULL,
	`net` real,
	FOREIGN KEY (`weighing_id`) REFERENCES `weighings`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `readings_weighing` ON `readings` (`weighing_id`,`order`);--> statement-breakpoint
CREATE TABLE `report_counters` (
	`year` integer PRIMARY KEY NOT NULL,
	`last_sequence` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `reports` (
	`id` text PRIMARY KEY NOT NULL,
	`weighing_id` text NOT NULL,
	`number` text NOT NULL,
	`pdf_uri` text NOT NULL,
	`logo_uri` text,
	`supersedes_report_id` text,
	`created_at` integer NOT NULL,
	`printed_details` text NOT NULL,
	FOREIGN KEY (`weighing_id`) REFERENCES `weighings`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `reports_weighing` ON `reports` (`weighing_id`);--> statement-breakpoint
CREATE INDEX `reports_created` ON `reports` (`created_at`);--> statement-breakpoint
CREATE INDEX `reports_number` ON `reports` (`number`);--> statement-breakpoint
CREATE INDEX `reports_supersedes` ON `reports` (`supersedes_report_id`);--> statement-breakpoint
CREATE INDEX `reports_logo` ON `reports` (`logo_uri`);--> statement-breakpoint
CREATE TABLE `results` (
	`weighing_id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`total_weight` real NOT NULL,
	`total_moment` real NOT NULL,
	`cg_length` real NOT NULL,
	`cg_percent_mac` real,
	`limit_status` text NOT NULL,
	FOREIGN KEY (`weighing_id`) REFERENCES `weighings`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `scales` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`serial_number` text NOT NULL,
	`calibration_due_on` text,
	`last_host` text,
	`last_port` integer,
	`protocol` text,
	`last_seen` integer,
	`last_position` text,
	`last_point_index` integer,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `templates` (
	`id` text PRIMARY KEY NOT NULL,
	`brand_id` text NOT NULL,
	`key` text,
	`model` text NOT NULL,
	`is_predefined` integer NOT NULL,
	`is_hidden` integer NOT NULL,
	`unit_system` text NOT NULL,
	`gear_type` text NOT NULL,
	`datum_note` text NOT NULL,
	`levelling_note` text NOT NULL,
	`arm_basis` text,
	`lemac` real,
	`mac_length` real,
	`fwd_limit` real,
	`aft_limit` real,
	`limit_basis` text NOT NULL,
	`limit_note` text NOT NULL,
	`max_takeoff_weight` real,
	`usable_fuel_arm` real,
	`usable_fuel_volume` real,
	`unusable_fuel_weight` real,
	`unusable_fuel_arm` real,
	`sources` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`brand_id`) REFERENCES `brands`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `templates_brand` ON `templates` (`brand_id`);--> statement-breakpoint
CREATE TABLE `weighing_points` (
	`id` text PRIMARY KEY NOT NULL,
	`template_id` text NOT NULL,
	`order` integer NOT NULL,
	`label` text NOT NULL,
	`position` text NOT NULL,
	`arm` real,
	FOREIGN KEY (`template_id`) REFERENCES `templates`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `weighing_points_template` ON `weighing_points` (`template_id`,`order`);--> statement-breakpoint
CREATE TABLE `weighings` (
	`id` text PRIMARY KEY NOT NULL,
	`template_id` text NOT NULL,
	`state` text NOT NULL,
	`step` text NOT NULL,
	`unit_system` text NOT NULL,
	`registration` text NOT NULL,
	`registration_key` text NOT NULL,
	`serial` text NOT NULL,
	`operator` text NOT NULL,
	`location` text NOT NULL,
	`performed_at` integer NOT NULL,
	`equipment_ref` text NOT NULL,
	`fuel_state` text,
	`oil_state` text,
	`arms_measured_at` integer,
	`manually_edited` integer NOT NULL,
	`supersedes_previous` integer NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`remarks` text NOT NULL,
	`template_snapshot` text NOT NULL,
	FOREIGN KEY (`template_id`) REFERENCES `templates`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `weighings_history` ON `weighings` (`state`,`performed_at`,`id`,`registration_key`,`template_id`);--> statement-breakpoint
CREATE INDEX `weighings_aircraft` ON `weighings` (`state`,`registration_key`,`performed_at`);--> statement-breakpoint
CREATE INDEX `weighings_template` ON `weighings` (`template_id`);