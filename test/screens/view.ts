/** A control, or anything with a testID. */
export interface Item {
  testID?: string;
  role?: string;
  label?: string;
  isChecked?: boolean;
  /** Of a text field. */
  value?: string;
  inputMode?: string;
  texts: string[];
  /** Enabled, and not under a sheet or a dialog. */
  isInReach: boolean;
  index: number;
}

/** What shows at one moment. */
export interface View {
  address: string;
  route: string;
  params: Record<string, string>;
  /** Counts up with each sheet or dialog that opens, and is 0 while none is open. */
  overlay: number;
  items: Item[];
}

/** How a driver's tree is read. Text is a string among the children. */
interface Tree<Node> {
  childrenOf(node: Node): Iterable<Node | string>;
  describe(
    node: Node,
  ): Partial<Item> & { isHidden: boolean; isOverlay: boolean; isDisabled: boolean };
}

const CONTROL = /^(button|link|radio|checkbox|switch|tab|menuitem|textbox)$/;

const overlays = new WeakMap<object, number>();
let overlaysSeen = 0;

/** The items that show, and the node of each. */
export function readTree<Node extends object>(root: Node, tree: Tree<Node>) {
  const found: { item: Item; node: Node; layer: number }[] = [];
  let overlay = 0;

  function visit(node: Node | string, layer: number, around: Item[]) {
    if (typeof node === 'string') return around.forEach(({ texts }) => texts.push(node));
    const { isHidden, isOverlay, isDisabled, ...facts } = tree.describe(node);
    if (isHidden) return;
    if (isOverlay) {
      if (!overlays.has(node)) overlays.set(node, ++overlaysSeen);
      layer = overlays.get(node)!;
      overlay = Math.max(overlay, layer);
    }
    const isControl = CONTROL.test(facts.role ?? '');
    if (isControl || facts.testID) {
      const item = {
        ...facts,
        texts: [],
        isInReach: isControl && !isDisabled,
        index: found.length,
      };
      found.push({ item, node, layer });
      around = [...around, item];
    }
    for (const child of tree.childrenOf(node)) visit(child, layer, around);
  }

  visit(root, 0, []);
  for (const { item, layer } of found) item.isInReach &&= layer === overlay;
  return { overlay, items: found.map(({ item }) => item), nodes: found.map(({ node }) => node) };
}

/** The items whose testID, or whose role after an @, matches the whole pattern. */
export function itemsAt({ items }: View, pattern: string): Item[] {
  const whole = new RegExp(`^(${pattern})$`);
  return items.filter(({ testID = '', role }) => whole.test(testID) || whole.test(`@${role}`));
}

/** Those of them that are in reach. After a ~ comes a pattern for words that they show. */
export function controlsAt(view: View, target: string): Item[] {
  const [pattern, words = ''] = target.split('~');
  return itemsAt(view, pattern).filter(
    ({ isInReach, texts }) => isInReach && RegExp(words).test(texts.join()),
  );
}

export const nameOfItem = ({ testID, role, label, texts }: Item) =>
  testID ?? `${role} "${label ?? texts.join(' ')}"`;

export const placeOf = ({ route, overlay }: View) =>
  overlay ? `${route}, overlay ${overlay}` : route;
