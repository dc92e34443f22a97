// Stands for the style sheet, which only Metro can compile.
