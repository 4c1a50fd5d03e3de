float getBillow(vec2 point) {
  float sum = 0., amplitude = .5;
  for (int octave = 0; octave < 6; octave++) {
    sum += amplitude * abs(2. * noise(point) - 1.);
    point = mat2(1.6, 1.2, -1.2, 1.6) * point + 3.;
    amplitude *= .47;
  }
  return sum;
}

vec3 renderScene(vec2 point) {
  vec3 color = ramp(point.y * 1.7 + .1, 0xffd6bc, 0xe9c4cf, 0x8fb6dc, 0x4a86c5);
  vec2 moon = point - vec2(-.17, .27);
  color += .5 * fill(length(moon) - .04) * smoothstep(.036, .052, length(moon - vec2(-.017, .009))) * (.6 + fractalNoise(moon * 70., 4));
  for (float layer = 0.; layer < 9.; layer++) {
    float depth = layer / 8.;
    vec2 grid = point * vec2(1, 1.4) * (13. - 9.5 * sqrt(depth)) + layer * 17.;
    float billow = getBillow(grid);
    float inside = -.04 - .52 * pow(depth, 1.5) + (.04 + .24 * depth) * billow - point.y;
    float light = .86 - inside * (7. - 3. * depth) + (billow - getBillow(grid + vec2(.09, .12))) * .9 - depth * .12;
    vec3 cloud = mix(rgb(0xf9d0c2), ramp(light, 0x7478b4, 0xa990c0, 0xf4b0b0, 0xffe6cc), .35 + .65 * depth);
    color = mix(color, cloud, smoothstep(0., .004 + .016 * depth, inside));
  }
  return color;
}
