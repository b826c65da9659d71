import { Bar, BarChart, CartesianGrid, Tooltip, XAxis, YAxis } from 'recharts';
import { Card, EmptyState } from '../common';

const AXIS_PROPS = {
  axisLine: false,
  tickLine: false,
  tick: { fill: 'var(--color-secondary)', fontSize: 12 },
};

/** A point is `{ label, value }`. */
export default function ColumnChart({
  title,
  summary,
  points,
  formatValue,
  formatTick = formatValue,
  color,
  empty,
}) {
  const hasValues = points.some((point) => point.value !== 0);
  return (
    <Card title={title} actions={<span className="text-secondary">{summary}</span>}>
      <div className="h-56">
        {hasValues ? (
          <BarChart
            responsive
            width="100%"
            height="100%"
            data={points}
            aria-label={title}
            margin={{ top: 8, right: 8 }}
          >
            <CartesianGrid vertical={false} stroke="var(--color-divider)" />
            <XAxis dataKey="label" minTickGap={16} {...AXIS_PROPS} />
            <YAxis
              width="auto"
              allowDecimals={false}
              tickFormatter={(value) => formatTick(value)}
              {...AXIS_PROPS}
            />
            <Tooltip
              cursor={{ fill: 'var(--color-page)' }}
              formatter={(value) => [formatValue(value)]}
              contentStyle={{ border: 0, borderRadius: 8, boxShadow: 'var(--shadow-card)' }}
            />
            <Bar
              dataKey="value"
              fill={`var(--color-${color})`}
              radius={[4, 4, 0, 0]}
              isAnimationActive={false}
            />
          </BarChart>
        ) : (
          <EmptyState {...empty} />
        )}
      </div>
    </Card>
  );
}
