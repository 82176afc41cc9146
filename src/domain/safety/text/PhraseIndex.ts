import type { PhraseList, PhraseLists } from "@data/safety/TermSet";

import type { Token } from "./tokenize";
import { foldText } from "../../text/normalize";

/** Token indexes; `end` is exclusive. */
export type TokenRange = { start: number; end: number };
export type PhraseMatch<Value> = TokenRange & { value: Value };

type TrieNode<Value> = { children: Map<string, TrieNode<Value>> | null; values: Value[] };

/** Returns the folded entries of `lists`, each with single spaces. */
export function parseFoldedPhrases(lists: PhraseList | PhraseLists = ""): string[] {
  const text = typeof lists === "string" ? lists : Object.values(lists).join(",");
  return foldText(text)
    .replace(/\s+/g, " ")
    .replaceAll("| ", "|")
    .split(",")
    .map((phrase) => phrase.trim())
    .filter(Boolean);
}

function getOrAddChild<Value>(node: TrieNode<Value>, word: string): TrieNode<Value> {
  node.children ??= new Map();
  const child = node.children.get(word) ?? { children: null, values: [] };
  node.children.set(word, child);
  return child;
}

/** A trie of words. The cost of a lookup depends on the longest phrase, not on their number. */
export class PhraseIndex<Value> {
  private readonly root: TrieNode<Value> = { children: null, values: [] };

  addPhrases(lists: PhraseList | PhraseLists | undefined, value: Value): void {
    for (const phrase of parseFoldedPhrases(lists))
      this.addWords(this.root, phrase.split(" "), value);
  }

  /** Returns the phrases that start at `tokens[start]`, longest first. */
  findMatchesAt(tokens: Token[], start: number): PhraseMatch<Value>[] {
    const matches: PhraseMatch<Value>[] = [];
    this.collectMatches(this.root, tokens, { start, end: start }, matches);
    return matches.length > 1 ? matches.sort((first, second) => second.end - first.end) : matches;
  }

  private addWords(node: TrieNode<Value>, words: string[], value: Value): void {
    const [alternatives, ...remainingWords] = words;
    if (alternatives === undefined) {
      node.values.push(value);
      return;
    }
    for (const word of alternatives.split("|")) {
      this.addWords(getOrAddChild(node, word), remainingWords, value);
    }
  }

  private collectMatches(
    node: TrieNode<Value>,
    tokens: Token[],
    { start, end }: TokenRange,
    matches: PhraseMatch<Value>[],
  ): void {
    for (const form of tokens[end]?.forms ?? []) {
      const child = node.children?.get(form);
      if (!child) continue;
      for (const value of child.values) matches.push({ start, end: end + 1, value });
      this.collectMatches(child, tokens, { start, end: end + 1 }, matches);
    }
  }
}
