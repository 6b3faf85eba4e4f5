type Linked = { id: string; parentId: string | null };

/** A tree is its nodes in reading order. A node's descendants are those after it, up to `end`. */
export type TreeNode<Item> = { item: Item; index: number; end: number; depth: number; parent: TreeNode<Item> | null };

export const hasChildren = (node: TreeNode<unknown>): boolean => node.end > node.index + 1;

type Link<Item> = {
  item: Item;
  parent?: Link<Item>;
  children?: Link<Item>[];
  next: number;
  isPassed: boolean;
  isPlaced: boolean;
};

/** Keeps every item: one whose parent is missing, or that is its own ancestor, stands at the top. */
export function buildTree<Item extends Linked>(items: readonly Item[]): TreeNode<Item>[] {
  const links = items.map((item): Link<Item> => ({
    item,
    parent: undefined,
    children: undefined,
    next: 0,
    isPassed: false,
    isPlaced: false,
  }));
  const byId = new Map<string | null, Link<Item>>();
  for (const link of links) byId.set(link.item.id, link);
  for (const link of links) {
    link.parent = byId.get(link.item.parentId);
    if (link.parent) (link.parent.children ??= []).push(link);
  }

  const nodes: TreeNode<Item>[] = [];
  // No recursion: a chart can be deeper than the call stack.
  const path: { link: Link<Item>; node: TreeNode<Item> }[] = [];

  function place(link: Link<Item>, parent: TreeNode<Item> | null): void {
    const node = { item: link.item, index: nodes.length, end: 0, depth: path.length, parent };
    link.isPlaced = true;
    nodes.push(node);
    path.push({ link, node });
  }

  for (const link of links) {
    if (!link.isPlaced) place(topAncestor(link), null);
    for (let step = path.at(-1); step; step = path.at(-1)) {
      const child = step.link.children?.[step.link.next++];
      if (!child) {
        step.node.end = nodes.length;
        path.pop();
      } else if (!child.isPlaced) place(child, step.node);
    }
  }
  return nodes;
}

/** Stops where the way up comes round to itself. */
function topAncestor<Item>(link: Link<Item>): Link<Item> {
  let top = link;
  while (top.parent && !top.isPassed) {
    top.isPassed = true;
    top = top.parent;
  }
  return top;
}

/** Marks the nodes that pass the test, and their ancestors. */
export function markWithAncestors<Item>(
  nodes: readonly TreeNode<Item>[],
  test: (node: TreeNode<Item>) => boolean,
): Uint8Array {
  const marks = new Uint8Array(nodes.length);
  for (const node of nodes) {
    if (!test(node)) continue;
    for (let step: TreeNode<Item> | null = node; step && !marks[step.index]; step = step.parent) marks[step.index] = 1;
  }
  return marks;
}

export function visibleNodes<Item extends Linked>(
  nodes: readonly TreeNode<Item>[],
  isOpen: (id: string) => boolean,
  marks?: Uint8Array,
): TreeNode<Item>[] {
  const visible: TreeNode<Item>[] = [];
  let node = nodes[0];
  while (node) {
    const isKept = !marks || marks[node.index] === 1;
    if (isKept) visible.push(node);
    node = nodes[isKept && hasChildren(node) && isOpen(node.item.id) ? node.index + 1 : node.end];
  }
  return visible;
}
