export interface MediaTables {
  media: { id: string; owner_id: string; created_at: Date };
  media_uses: { holder: string; media_id: string };
}
