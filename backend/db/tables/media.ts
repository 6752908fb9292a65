export interface MediaTables {
  media: { id: string; owner_id: string; created_at: Date; sweep_at: Date | null };
  media_uses: { holder: string; media_id: string };
}
