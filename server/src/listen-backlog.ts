/** After a restart every strip and phone reconnects at once, which overflows Node's default of 511. */
export const LISTEN_BACKLOG = 4096;
