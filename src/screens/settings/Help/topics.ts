import { t } from '@lingui/core/macro';

export interface Topic {
  id: string;
  question: string;
  answer: string;
}

export const helpChapters = (): { title: string; topics: Topic[] }[] => [
  {
    title: t`At the table`,
    topics: [
      {
        id: 'score',
        question: t`How do I score a game?`,
        answer: t`Tap New game, choose the type, name the players in the order they sit, and enter the stake. After each hand, tap Add round: the winner scores 0, and the others get a drop, a middle drop, a full count or the points they counted. Each round is saved at once, so closing the app loses nothing.`,
      },
      {
        id: 'types',
        question: t`Which type do we play?`,
        answer: [
          t`Pool: everyone pays a buy-in, and goes out on reaching 101, 201 or 51. The last one in takes the prize.`,
          t`Points: every point has a price, and you stop when you like. A Single Game is one round of it.`,
          t`Deals: everyone pays a buy-in for a fixed number of deals. Losers hand chips to each deal’s winner, and most chips takes the prize.`,
        ].join('\n\n'),
      },
      {
        id: 'mistake',
        question: t`I entered a wrong score`,
        answer: t`Tap that score on the Scoreboard and change it. You see what it does to the totals and the money before you save. Undo takes back the latest round.`,
      },
      {
        id: 'reentry',
        question: t`When can a player re-enter a pool?`,
        answer: t`While two or more are still in, and the highest of them can afford another drop: up to 80 in Pool 101. The player pays the buy-in again and comes back on that highest total. “At risk” marks someone with no drop left.`,
      },
      {
        id: 'seats',
        question: t`Someone joins, leaves or moves`,
        answer: t`The Scoreboard’s menu adds a player, lets one leave, reorders the seats and chooses who deals next. The stake and the rules can be changed there too.`,
      },
    ],
  },
  {
    title: t`Money`,
    topics: [
      {
        id: 'settle',
        question: t`Who pays whom?`,
        answer: t`When a game ends, tick those who pay on the spot and confirm. The rest goes into the Ledger, where Settle up clears everyone in the fewest transfers. The app only keeps the accounts: it never moves money.`,
      },
      {
        id: 'welfare',
        question: t`What is welfare?`,
        answer: t`A part of each pot that the group keeps for cards, snacks or a trip. It is off unless you choose it in New game. The fund counts it as soon as a game is settled, and “cash in hand” is what should really be in the box.`,
      },
      {
        id: 'cash',
        question: t`We pay in cash and have no change`,
        answer: t`Under House rules, round what each pays or gets to 1, 5 or 10. The game still adds up exactly, and Settlement shows each rounding.`,
      },
      {
        id: 'correct',
        question: t`A settled game was wrong`,
        answer: t`Open it in History and tap Correct, or Void if it should not count. Payments already made stay as they are, and the balances take up the difference.`,
      },
    ],
  },
  {
    title: t`Your records`,
    topics: [
      {
        id: 'backup',
        question: t`What if I lose or change my phone?`,
        answer: t`Your records are on this device alone. Export a backup from Settings now and then, and keep the file somewhere else. On the new phone, tap Restore a backup.`,
      },
      {
        id: 'statement',
        question: t`How do I show everyone the accounts?`,
        answer: t`Tap Statement in the Ledger, in Welfare or on a player, and choose a month, a year or any dates. It runs from the opening balance to the closing one, and can be shared.`,
      },
      {
        id: 'import',
        question: t`We have results on paper or in a sheet`,
        answer: t`Import results, in Settings, reads an Excel or CSV file or pasted cells, and shows what it found before anything is saved. From paper, add each past game in History, or only what is still due as Opening balances in the Ledger.`,
      },
      {
        id: 'books',
        question: t`I play with more than one circle`,
        answer: t`Give each its own book, under Books in Settings. A book has its own players, games, dues and fund, and nothing is added up across books. Tap the book’s name on Home to switch.`,
      },
    ],
  },
];
