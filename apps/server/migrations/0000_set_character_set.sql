-- utf8mb3 rejects emoji, and the default collation treats josé@ and jose@ as the same address.
ALTER DATABASE CHARACTER SET utf8mb4 COLLATE utf8mb4_bin;
