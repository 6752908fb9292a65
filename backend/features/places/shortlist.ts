const MOST_RESULTS = 10;

/** The best-scoring localities among those that explain the most of a query. */
export class Shortlist {
  private entries: { id: number; score: number }[] = [];
  private explained = 0;
  private mostProminentAsTyped = Infinity;

  add(id: number, explained: number, score: number): void {
    if (!this.reaches(explained)) return;
    this.mostProminentAsTyped = Math.min(this.mostProminentAsTyped, id);
    this.insert(id, score);
  }

  /** A guess at a typing slip counts only if it is better known than anything spelled as typed. */
  addGuess(id: number, explained: number, score: number): void {
    if (this.reaches(explained) && id < this.mostProminentAsTyped) this.insert(id, score);
  }

  ids(): number[] {
    return this.entries.map(({ id }) => id);
  }

  /** A match that explains more of the query than the list does starts the list again. */
  private reaches(explained: number): boolean {
    if (explained > this.explained) {
      this.entries = [];
      this.explained = explained;
      this.mostProminentAsTyped = Infinity;
    }
    return explained === this.explained;
  }

  private insert(id: number, score: number): void {
    if (score <= (this.entries[MOST_RESULTS - 1]?.score ?? -Infinity)) return;
    if (this.entries.some((entry) => entry.id === id && entry.score >= score)) return;
    this.entries = [...this.entries.filter((entry) => entry.id !== id), { id, score }]
      .sort((a, b) => b.score - a.score)
      .slice(0, MOST_RESULTS);
  }
}
