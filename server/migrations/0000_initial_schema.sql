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
	`is_superseded` boolean NOT NULL DEFAULT false,
	`publisher_token_id` int,
	CONSTRAINT `notices_sequence` PRIMARY KEY(`sequence`),
	CONSTRAINT `notices_id_unique` UNIQUE(`id`)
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
ALTER TABLE `notice_meshes` ADD CONSTRAINT `notice_meshes_sequence_notices_sequence_fk` FOREIGN KEY (`sequence`) REFERENCES `notices`(`sequence`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `notices` ADD CONSTRAINT `notices_publisher_token_id_publisher_tokens_id_fk` FOREIGN KEY (`publisher_token_id`) REFERENCES `publisher_tokens`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `push_subscriptions` ADD CONSTRAINT `push_subscriptions_token_id_push_tokens_id_fk` FOREIGN KEY (`token_id`) REFERENCES `push_tokens`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX `issued_at_index` ON `notices` (`issued_at`);--> statement-breakpoint
CREATE INDEX `last_used_at_index` ON `push_tokens` (`last_used_at`);