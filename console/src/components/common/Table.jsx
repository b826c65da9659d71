const CELL_CLASSES = 'px-3 first:pl-4 last:pr-4';

function getAlignClass(column) {
  return column.align === 'right' ? 'text-right tabular-nums' : 'text-left';
}

/**
 * A column is `{ title, render(row), align?: 'right', isTitleHidden?, className? }`.
 * `onRowClick` is a shortcut for the mouse: each row also needs a link or a button.
 */
export default function Table({ label, columns, rows, getRowKey = (row) => row.id, onRowClick }) {
  function handleRowClick(event, row) {
    const isOnControl = event.target.closest('a, button, input, label');
    // React also delivers the clicks of a dialog that a cell renders in a portal.
    const isInRow = event.currentTarget.contains(event.target);
    if (isInRow && !isOnControl && !getSelection().toString()) onRowClick?.(row);
  }

  return (
    <div
      role="group"
      aria-label={label}
      tabIndex={0}
      className="relative overflow-x-auto -outline-offset-2"
    >
      <table aria-label={label} className="w-full">
        <thead>
          <tr className="text-xs text-secondary">
            {columns.map((column) => (
              <th
                key={column.title}
                scope="col"
                className={`py-3 font-semibold whitespace-nowrap ${CELL_CLASSES} ${getAlignClass(column)} ${column.className ?? ''}`}
              >
                <span className={column.isTitleHidden ? 'sr-only' : undefined}>{column.title}</span>
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => (
            <tr
              key={getRowKey(row)}
              onClick={(event) => handleRowClick(event, row)}
              className={`border-t border-divider ${onRowClick ? 'cursor-pointer hover:bg-page' : ''}`}
            >
              {columns.map((column) => (
                <td
                  key={column.title}
                  className={`py-2.5 wrap-break-word ${CELL_CLASSES} ${getAlignClass(column)} ${column.className ?? ''}`}
                >
                  {column.render(row)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
