CREATE TABLE `sessions` (
	`token_hash` char(64) NOT NULL,
	`user_id` char(36) NOT NULL,
	`last_used_at` datetime(3) NOT NULL,
	CONSTRAINT `sessions_token_hash` PRIMARY KEY(`token_hash`)
);
--> statement-breakpoint
CREATE TABLE `sign_in_states` (
	`email` varchar(254) NOT NULL,
	`code_hash` char(64),
	`code_expires_at` datetime(3) NOT NULL,
	`failed_attempt_count` tinyint NOT NULL,
	`request_times` json NOT NULL,
	`last_requested_at` datetime(3) NOT NULL,
	CONSTRAINT `sign_in_states_email` PRIMARY KEY(`email`)
);
--> statement-breakpoint
CREATE TABLE `users` (
	`id` char(36) NOT NULL,
	`email` varchar(254) NOT NULL,
	`max_synced_at` datetime(6) NOT NULL,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `users_id` PRIMARY KEY(`id`),
	CONSTRAINT `users_email_unique` UNIQUE(`email`)
);
--> statement-breakpoint
CREATE TABLE `completions` (
	`user_id` char(36) NOT NULL,
	`id` char(36) NOT NULL,
	`synced_at` datetime(6) NOT NULL,
	`updated_at` datetime(3) NOT NULL,
	`deleted_at` datetime(3),
	`task_id` char(36) NOT NULL,
	`occurrence_date` date NOT NULL,
	`completed_at` datetime(3) NOT NULL,
	CONSTRAINT `completions_user_id_id_pk` PRIMARY KEY(`user_id`,`id`)
);
--> statement-breakpoint
CREATE TABLE `entries` (
	`user_id` char(36) NOT NULL,
	`id` char(36) NOT NULL,
	`synced_at` datetime(6) NOT NULL,
	`updated_at` datetime(3) NOT NULL,
	`deleted_at` datetime(3),
	`goal_id` char(36) NOT NULL,
	`date` date NOT NULL,
	`amount` decimal(8,2) NOT NULL,
	`note` varchar(200),
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `entries_user_id_id_pk` PRIMARY KEY(`user_id`,`id`)
);
--> statement-breakpoint
CREATE TABLE `goals` (
	`user_id` char(36) NOT NULL,
	`id` char(36) NOT NULL,
	`synced_at` datetime(6) NOT NULL,
	`updated_at` datetime(3) NOT NULL,
	`deleted_at` datetime(3),
	`name` varchar(60) NOT NULL,
	`icon` varchar(40) NOT NULL,
	`color` char(7) NOT NULL,
	`category` enum('fitness','learning','health','creativity','other') NOT NULL,
	`custom_category` varchar(30),
	`unit` varchar(20) NOT NULL,
	`target` decimal(10,2) NOT NULL,
	`step` decimal(8,2) NOT NULL,
	`schedule_id` char(36) NOT NULL,
	`start_date` date NOT NULL,
	`end_date` date,
	`status` enum('active','completed','archived') NOT NULL,
	`revisions` json NOT NULL,
	`inactive_ranges` json NOT NULL,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `goals_user_id_id_pk` PRIMARY KEY(`user_id`,`id`)
);
--> statement-breakpoint
CREATE TABLE `milestones` (
	`user_id` char(36) NOT NULL,
	`id` char(36) NOT NULL,
	`synced_at` datetime(6) NOT NULL,
	`updated_at` datetime(3) NOT NULL,
	`deleted_at` datetime(3),
	`goal_id` char(36) NOT NULL,
	`type` enum('streak','total','firstLog','goalCompleted') NOT NULL,
	`threshold` smallint NOT NULL,
	`achieved_at` datetime(3) NOT NULL,
	`seen` boolean NOT NULL,
	`total_amount` decimal(13,2),
	`total_unit` varchar(20),
	CONSTRAINT `milestones_user_id_id_pk` PRIMARY KEY(`user_id`,`id`)
);
--> statement-breakpoint
CREATE TABLE `reminders` (
	`user_id` char(36) NOT NULL,
	`id` char(36) NOT NULL,
	`synced_at` datetime(6) NOT NULL,
	`updated_at` datetime(3) NOT NULL,
	`deleted_at` datetime(3),
	`owner_type` enum('goal','task') NOT NULL,
	`owner_id` char(36) NOT NULL,
	`time` char(5) NOT NULL,
	`weekdays` json NOT NULL,
	`enabled` boolean NOT NULL,
	CONSTRAINT `reminders_user_id_id_pk` PRIMARY KEY(`user_id`,`id`)
);
--> statement-breakpoint
CREATE TABLE `schedules` (
	`user_id` char(36) NOT NULL,
	`id` char(36) NOT NULL,
	`synced_at` datetime(6) NOT NULL,
	`updated_at` datetime(3) NOT NULL,
	`deleted_at` datetime(3),
	`kind` enum('daily','weeklyCount','weekdays','monthly','yearly','interval') NOT NULL,
	`times_per_week` tinyint,
	`weekdays` json NOT NULL,
	`month_days` json NOT NULL,
	`year_month` tinyint,
	`year_day` tinyint,
	`interval_n` smallint,
	`interval_unit` enum('day','week','month'),
	CONSTRAINT `schedules_user_id_id_pk` PRIMARY KEY(`user_id`,`id`)
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`user_id` char(36) NOT NULL,
	`id` char(36) NOT NULL,
	`synced_at` datetime(6) NOT NULL,
	`updated_at` datetime(3) NOT NULL,
	`tasks_enabled` boolean NOT NULL,
	`week_start` tinyint NOT NULL,
	CONSTRAINT `settings_user_id_id_pk` PRIMARY KEY(`user_id`,`id`)
);
--> statement-breakpoint
CREATE TABLE `tasks` (
	`user_id` char(36) NOT NULL,
	`id` char(36) NOT NULL,
	`synced_at` datetime(6) NOT NULL,
	`updated_at` datetime(3) NOT NULL,
	`deleted_at` datetime(3),
	`title` varchar(100) NOT NULL,
	`due_date` date,
	`due_time` char(5),
	`recurrence` enum('none','daily','weekly','monthly','yearly') NOT NULL,
	`recur_weekdays` json NOT NULL,
	`recurrence_end_date` date,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `tasks_user_id_id_pk` PRIMARY KEY(`user_id`,`id`)
);
--> statement-breakpoint
ALTER TABLE `sessions` ADD CONSTRAINT `sessions_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `completions` ADD CONSTRAINT `completions_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `entries` ADD CONSTRAINT `entries_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `goals` ADD CONSTRAINT `goals_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `milestones` ADD CONSTRAINT `milestones_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `reminders` ADD CONSTRAINT `reminders_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `schedules` ADD CONSTRAINT `schedules_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `settings` ADD CONSTRAINT `settings_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `tasks` ADD CONSTRAINT `tasks_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX `synced_at_index` ON `completions` (`user_id`,`synced_at`);--> statement-breakpoint
CREATE INDEX `synced_at_index` ON `entries` (`user_id`,`synced_at`);--> statement-breakpoint
CREATE INDEX `synced_at_index` ON `goals` (`user_id`,`synced_at`);--> statement-breakpoint
CREATE INDEX `synced_at_index` ON `milestones` (`user_id`,`synced_at`);--> statement-breakpoint
CREATE INDEX `synced_at_index` ON `reminders` (`user_id`,`synced_at`);--> statement-breakpoint
CREATE INDEX `synced_at_index` ON `schedules` (`user_id`,`synced_at`);--> statement-breakpoint
CREATE INDEX `synced_at_index` ON `settings` (`user_id`,`synced_at`);--> statement-breakpoint
CREATE INDEX `synced_at_index` ON `tasks` (`user_id`,`synced_at`);