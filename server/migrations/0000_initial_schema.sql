CREATE TABLE `data_packs` (
	`sequence` int NOT NULL,
	`version` varchar(32) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
	`city_name` mediumtext NOT NULL,
	`jma_area_codes` mediumtext NOT NULL,
	`published_at` datetime(3) NOT NULL,
	CONSTRAINT `data_packs_sequence` PRIMARY KEY(`sequence`)
);
--> statement-breakpoint
CREATE TABLE `facilities` (
	`id` varchar(64) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
	`payload` mediumtext NOT NULL,
	`lat` double NOT NULL,
	`lon` double NOT NULL,
	CONSTRAINT `facilities_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `facility_statuses` (
	`facility_id` varchar(64) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
	`open_status` varchar(16) NOT NULL,
	`updated_at` datetime(3) NOT NULL,
	`publisher_token_id` int,
	CONSTRAINT `facility_statuses_facility_id` PRIMARY KEY(`facility_id`)
);
--> statement-breakpoint
CREATE TABLE `jma_warnings` (
	`area_code` char(7) NOT NULL,
	`family_id` varchar(32) NOT NULL,
	`area_name` varchar(100) NOT NULL,
	`warning_code` char(2),
	`is_withdrawn` boolean NOT NULL,
	`editorial_office` varchar(100) NOT NULL,
	`last_report_created_at` datetime(3) NOT NULL,
	`notice_id` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin,
	`publisher_token_id` int,
	CONSTRAINT `jma_warnings_area_code_family_id_pk` PRIMARY KEY(`area_code`,`family_id`)
);
--> statement-breakpoint
CREATE TABLE `notice_log_head` (
	`id` tinyint NOT NULL,
	`sequence` int NOT NULL,
	`nonce` char(8) NOT NULL,
	CONSTRAINT `notice_log_head_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `notice_meshes` (
	`mesh_code` varchar(8) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
	`sequence` int NOT NULL,
	CONSTRAINT `notice_meshes_mesh_code_sequence_pk` PRIMARY KEY(`mesh_code`,`sequence`)
);
--> statement-breakpoint
CREATE TABLE `notices` (
	`sequence` int NOT NULL,
	`nonce` char(8) NOT NULL,
	`id` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
	`payload` mediumtext NOT NULL,
	`size_bytes` int NOT NULL,
	`category` varchar(32) NOT NULL,
	`issued_at` datetime(3) NOT NULL,
	`expires_at` datetime(3),
	`is_cancellation` boolean NOT NULL,
	`superseded_notice_id` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin,
	`is_superseded` boolean NOT NULL DEFAULT false,
	`publisher_token_id` int,
	CONSTRAINT `notices_sequence` PRIMARY KEY(`sequence`),
	CONSTRAINT `notices_id_unique` UNIQUE(`id`),
	CONSTRAINT `superseded_notice_id_unique` UNIQUE(`superseded_notice_id`)
);
--> statement-breakpoint
CREATE TABLE `publisher_tokens` (
	`id` int AUTO_INCREMENT NOT NULL,
	`name` varchar(64) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
	`active_name` varchar(64) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin,
	`token_hash` varchar(64) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
	`created_at` datetime(3) NOT NULL,
	`revoked_at` datetime(3),
	CONSTRAINT `publisher_tokens_id` PRIMARY KEY(`id`),
	CONSTRAINT `active_name_unique` UNIQUE(`active_name`)
);
--> statement-breakpoint
CREATE TABLE `push_subscriptions` (
	`mesh_code` varchar(8) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
	`token_id` bigint NOT NULL,
	CONSTRAINT `push_subscriptions_mesh_code_token_id_pk` PRIMARY KEY(`mesh_code`,`token_id`)
);
--> statement-breakpoint
CREATE TABLE `push_tokens` (
	`id` bigint AUTO_INCREMENT NOT NULL,
	`token_hash` varchar(64) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
	`last_used_at` datetime NOT NULL,
	CONSTRAINT `push_tokens_id` PRIMARY KEY(`id`),
	CONSTRAINT `token_hash_unique` UNIQUE(`token_hash`)
);
--> statement-breakpoint
CREATE TABLE `sediment_meshes` (
	`mesh_code` varchar(8) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
	`published_level` tinyint NOT NULL,
	`last_observed_at` datetime(3) NOT NULL,
	`lower_since` datetime(3),
	`notice_id` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin,
	`publisher_token_id` int,
	CONSTRAINT `sediment_meshes_mesh_code` PRIMARY KEY(`mesh_code`)
);
--> statement-breakpoint
CREATE TABLE `forecasts` (
	`point_index` int NOT NULL,
	`lat` double NOT NULL,
	`lon` double NOT NULL,
	`hours` mediumtext NOT NULL,
	`expires` datetime(3) NOT NULL,
	`published_at` datetime(3) NOT NULL,
	`publisher_token_id` int,
	CONSTRAINT `forecasts_point_index` PRIMARY KEY(`point_index`)
);
--> statement-breakpoint
ALTER TABLE `facility_statuses` ADD CONSTRAINT `facility_statuses_publisher_token_id_publisher_tokens_id_fk` FOREIGN KEY (`publisher_token_id`) REFERENCES `publisher_tokens`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `jma_warnings` ADD CONSTRAINT `jma_warnings_publisher_token_id_publisher_tokens_id_fk` FOREIGN KEY (`publisher_token_id`) REFERENCES `publisher_tokens`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `notice_meshes` ADD CONSTRAINT `notice_meshes_sequence_notices_sequence_fk` FOREIGN KEY (`sequence`) REFERENCES `notices`(`sequence`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `notices` ADD CONSTRAINT `notices_publisher_token_id_publisher_tokens_id_fk` FOREIGN KEY (`publisher_token_id`) REFERENCES `publisher_tokens`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `push_subscriptions` ADD CONSTRAINT `push_subscriptions_token_id_push_tokens_id_fk` FOREIGN KEY (`token_id`) REFERENCES `push_tokens`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `sediment_meshes` ADD CONSTRAINT `sediment_meshes_publisher_token_id_publisher_tokens_id_fk` FOREIGN KEY (`publisher_token_id`) REFERENCES `publisher_tokens`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `forecasts` ADD CONSTRAINT `forecasts_publisher_token_id_publisher_tokens_id_fk` FOREIGN KEY (`publisher_token_id`) REFERENCES `publisher_tokens`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX `issued_at_index` ON `notices` (`issued_at`);--> statement-breakpoint
CREATE INDEX `last_used_at_index` ON `push_tokens` (`last_used_at`);--> statement-breakpoint
CREATE INDEX `position_index` ON `forecasts` (`lat`,`lon`);