type Linked = { id: string; parentId: string | null };

/** A tree is its nodes in reading order. A node's descendants are those after it, up to `end`. */
export type TreeNode<Item> = { item: Item; index: number; end: number; depth: number; parent: TreeNode<Item> | null };

export const hasChildren = (node: TreeNode<unknown>): boolean => node.end > node.index + 1;

/** Keeps every item: one whose parent is missing, or that is its own ancestor, stands at the top. */
export function buildTree<Item extends Linked>(items: readonly Item[]): TreeNode<Item>[] {
  const byId = new Map<string | null, Item>();
  for (const item of items) byId.set(item.id, item);

  const childrenOf = new Map<Item | undefined, Item[]>();
  for (const item of items) {
    const parent = byId.get(item.parentId);
    const siblings = childrenOf.get(parent);
    if (siblings) siblings.push(item);
    else childrenOf.set(parent, [item]);
  }

  const nodes: TreeNode<Item>[] = [];
  const placed = new Set<Item>();

  function place(item: Item, parent: TreeNode<Item> | null) {
    const node = { item, index: nodes.length, end: nodes.length + 1, depth: parent ? parent.depth + 1 : 0, parent };
    nodes.push(node);
    placed.add(item);
    return { node, children: childrenOf.get(item), next: 0 };
  }

  for (const item of items) {
    if (placed.has(item)) continue;
    // No recursion: a chart can be deeper than the call stack.
    const path = [place(topAncestor(item, byId), null)];
    for (let step = path.at(-1); step; step = path.at(-1)) {
      const child = step.children?.[step.next++];
      if (!child) {
        step.node.end = nodes.length;
        path.pop();
      } else if (!placed.has(child)) path.push(place(child, step.node));
    }
  }
  return nodes;
}

function topAncestor<Item extends Linked>(item: Item, byId: Map<string | null, Item>): Item {
  const passed = new Set<Item>();
  let top = item;
  while (!passed.has(top)) {
    passed.add(top);
    top = byId.get(top.parentId) ?? top;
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
