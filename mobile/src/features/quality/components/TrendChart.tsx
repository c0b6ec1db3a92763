import type { JobResults } from "@crewpost/core/inspections/schemas";
import { formatPct } from "@crewpost/core/inspections/scoring";
import { Fragment, type ReactNode, useState } from "react";
import { View } from "react-native";
import Svg, { Circle, Line, Polygon, Polyline, Text as SvgText } from "react-native-svg";
import { formatDate } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import { colors } from "../../../shared/theme/theme";
import { getPctTone } from "../../inspections/components/scores/gradeTones";

const height = 180;
const margins = { left: 46, right: 10, top: 10, bottom: 26 };
const gridIntervalCount = 4;
/** With more points, their markers would hide the line. */
const maxMarkerCount = 30;
const labelProps = { fontFamily: "Inter_400Regular", fontSize: 11, fill: colors.muted };

interface TrendChartProps {
  trend: JobResults["trend"];
}

export default function TrendChart({ trend }: TrendChartProps): ReactNode {
  const t = useTranslate();
  const [width, setWidth] = useState(0);
  const first = trend[0];
  const last = trend.at(-1);
  if (!first || !last) return null;

  const minPct = Math.min(60, Math.floor(Math.min(...trend.map(({ pct }) => pct)) / 20) * 20);
  const right = width - margins.right;
  const bottom = height - margins.bottom;
  const getY = (pct: number): number => bottom - ((pct - minPct) / (100 - minPct)) * (bottom - margins.top);
  const getX = (date: string): number => {
    const spanMs = Date.parse(last.date) - Date.parse(first.date);
    const fraction = spanMs === 0 ? 0.5 : (Date.parse(date) - Date.parse(first.date)) / spanMs;
    return margins.left + fraction * (right - margins.left);
  };
  const linePoints = trend.map(({ date, pct }) => `${getX(date)},${getY(pct)}`).join(" ");
  const gridPcts = Array.from(
    { length: gridIntervalCount + 1 },
    (_, index) => minPct + (index * (100 - minPct)) / gridIntervalCount
  );
  const renderDateLabel = (date: string, textAnchor: "start" | "middle" | "end"): ReactNode => (
    <SvgText {...labelProps} x={getX(date)} y={height - 6} textAnchor={textAnchor}>
      {formatDate(date, "short")}
    </SvgText>
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t("quality.results.chart", {
        firstPct: formatPct(first.pct),
        firstDate: formatDate(first.date, "short"),
        lastPct: formatPct(last.pct),
        lastDate: formatDate(last.date, "short")
      })}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width={width} height={height}>
        <Polygon
          points={`${getX(first.date)},${bottom} ${linePoints} ${getX(last.date)},${bottom}`}
          fill={colors.accent}
          fillOpacity={0.08}
        />
        {gridPcts.map((pct) => (
          <Fragment key={pct}>
            <Line x1={margins.left} x2={right} y1={getY(pct)} y2={getY(pct)} stroke={colors.hairline} />
            <SvgText {...labelProps} x={margins.left - 12} y={getY(pct) + 4} textAnchor="end">
              {formatPct(pct)}
            </SvgText>
          </Fragment>
        ))}
        <Polyline
          points={linePoints}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {(trend.length > maxMarkerCount ? [last] : trend).map(({ date, pct }) => (
          <Circle
            key={date}
            cx={getX(date)}
            cy={getY(pct)}
            r={5.5}
            fill={colors[getPctTone(pct).foreground]}
            stroke={colors.card}
            strokeWidth={2}
          />
        ))}
        {first !== last && renderDateLabel(first.date, "start")}
        {renderDateLabel(last.date, first === last ? "middle" : "end")}
      </Svg>
    </View>
  );
}
